/** Returns the only part of a name that other players see. */
export function getFirstName(fullName: string): string {
  return fullName.trim().replace(/\s[^]*$/, '');
}
