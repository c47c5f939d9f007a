export function createFakeNotificationAdapters() {
  return {};
}
