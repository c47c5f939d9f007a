export function createFakeSocialSignInAdapters() {
  return {};
}
