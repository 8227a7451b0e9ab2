export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The key in FileStorage, which is also the path of the photo's URL. */
export function getPhotoKey(photoHash: string, size: string): string {
  return `room-photos/${photoHash}/${size}.jpg`;
}

export function getPhotoUrls(publicUrl: string, photoHashes: string[]): string[] {
  return photoHashes.map((photoHash) => `${publicUrl}/${getPhotoKey(photoHash, 'full')}`);
}

export function getThumbnailUrl(publicUrl: string, [photoHash]: string[]): string | null {
  return photoHash ? `${publicUrl}/${getPhotoKey(photoHash, 'thumbnail')}` : null;
}

/** getThumbnailUrl as an SQL expression over `rooms`; publicUrlSql is a placeholder such as `$1`. */
export function buildThumbnailUrlSql(publicUrlSql: string): string {
  return `(${publicUrlSql} || '/${getPhotoKey("' || rooms.photo_hashes[1] || '", 'thumbnail')}')`;
}
