export function createFakeCameraAdapters() {
  return {};
}
