export function createFakeMapAdapters() {
  return {};
}
