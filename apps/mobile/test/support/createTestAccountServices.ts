export function createTestAccountServices() {
  return {}
}
