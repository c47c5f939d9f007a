export function createFakeViewCaptureAdapters() {
  return { captureView: jest.fn(async () => 'file:///cache/view.png') };
}
