/** Returns the stored form of a venue_key or room_key that a person typed. */
export function normalizeCatalogKey(key: string): string {
  return key.normalize('NFKC').trim().toLowerCase();
}
