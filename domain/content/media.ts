export const MEDIA_SIZES = ['thumbnail', 'full'] as const;
export type MediaSize = (typeof MEDIA_SIZES)[number];

/** Returns the API path of one rendition of `mediaUrl`, as stored in a content item. */
export function getMediaPath(mediaUrl: string, size: MediaSize): string {
  return size === 'full' ? mediaUrl : `${mediaUrl}?size=${size}`;
}
