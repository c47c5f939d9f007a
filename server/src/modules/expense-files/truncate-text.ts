/** Cuts `text` to `maxLength` UTF-16 code units, without leaving half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/\p{Surrogate}$/u, '');
}
