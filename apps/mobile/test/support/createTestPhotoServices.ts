export function createTestPhotoServices() {
  return {}
}
