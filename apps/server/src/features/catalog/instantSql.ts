/** Formats a timestamptz as Date.toISOString does; to_json would use the session's time zone. */
export function buildIsoInstantSql(instantSql: string): string {
  return `to_char(${instantSql} AT TIME ZONE interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
