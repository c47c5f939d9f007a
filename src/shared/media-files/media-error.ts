/** A failure on the phone. `getErrorMessage` translates its `code`. */
export class MediaError extends Error {
  constructor(
    readonly code: 'image_unreadable' | 'picker_failed' | 'video_too_large' | 'video_unreadable',
    cause: unknown,
  ) {
    super(`${code}: ${String(cause)}`, { cause });
  }
}
