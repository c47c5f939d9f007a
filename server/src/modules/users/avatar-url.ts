/** Returns a URL that is relative to the API's address and requires a bearer token. */
export function getAvatarUrl(avatarKey: string | null): string | null {
  return avatarKey && `/media/${avatarKey}`;
}
