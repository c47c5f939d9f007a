export function isVideoMime(mime: string): boolean {
  return mime.startsWith('video/');
}

/** The video players and the photo libraries identify a local file's format by its extension. */
export function buildFileName(baseName: string, mime: string): string {
  if (!isVideoMime(mime)) return `${baseName}.jpg`;
  return `${baseName}.${mime === 'video/quicktime' ? 'mov' : 'mp4'}`;
}
