export function createFakeViewCaptureAdapters() {
  return {};
}
