import type { Database } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';

/** With more matches than this, a scan in result order fills a page sooner than sorting them. */
const MAX_SELECTIVE_MATCH_COUNT = 100;

/** A condition over `rooms`: each word of the search text is part of the room's or venue's name. */
export function buildNameMatchSql(searchTextSql: string): string {
  // Escaping follows normalization, which can produce a wildcard. Without coalesce the planner
  // estimates that no row matches, and builds every card before it sorts.
  return String.raw`coalesce(rooms.search_text LIKE ALL (ARRAY(
    SELECT '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%'
    FROM unnest(regexp_split_to_array(normalize_name(${searchTextSql}), '\s+')) AS word)), false)`;
}

const SEARCH_TEXT_SQL = '(SELECT $1::text)';

const selectMatchIds = definePreparedQuery<[searchText: string], { ids: string[] }>(
  'select_rooms_matching_name',
  `SELECT coalesce(json_agg(id), '[]') AS ids FROM (
     SELECT id FROM rooms
     WHERE active
       AND list_ngrams(search_text, 1) @> (SELECT list_ngrams(normalize_name(${SEARCH_TEXT_SQL}), 3))
       AND ${buildNameMatchSql(SEARCH_TEXT_SQL)}
     LIMIT ${MAX_SELECTIVE_MATCH_COUNT + 1}
   ) AS matches HAVING count(*) <= ${MAX_SELECTIVE_MATCH_COUNT}`,
);

/** Returns the matching rooms' ids, or undefined if there are over MAX_SELECTIVE_MATCH_COUNT. */
export async function findSelectiveMatchIds(
  database: Database,
  searchText: string,
): Promise<string[] | undefined> {
  const [row] = await selectMatchIds(database, searchText);
  return row?.ids;
}
