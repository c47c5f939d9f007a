export function createFakeDatePickerAdapters() {
  return {};
}
