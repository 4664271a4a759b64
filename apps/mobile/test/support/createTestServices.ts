import { randomUUID } from "node:crypto"

export function createTestServices(overrides = {}) {
  return {
    createId: randomUUID,
    getLocales: () => [{ languageCode: "en", regionCode: "GB" }],
    isOnline: async () => true,
    openUrl: jest.fn(async () => true),
    playHaptic: jest.fn(),
    ...overrides,
  }
}
