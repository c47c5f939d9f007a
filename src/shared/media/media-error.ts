/** A failure on the phone. `getErrorMessage` translates its `code`. */
export class MediaError extends Error {
  constructor(
    readonly code: 'image_unreadable' | 'picker_failed',
    cause: unknown,
  ) {
    super(`${code}: ${String(cause)}`, { cause });
  }
}
