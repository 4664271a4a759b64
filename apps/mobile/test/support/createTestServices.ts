import { randomUUID } from "node:crypto"

import { createTestAccountServices } from "./createTestAccountServices"
import { createTestPhotoServices } from "./createTestPhotoServices"

export function createTestServices(overrides = {}) {
  return {
    photo: createTestPhotoServices(),
    account: createTestAccountServices(),
    fileSharing: {
      shareJsonFile: jest.fn(async () => undefined),
      deleteSharedFiles: jest.fn(async () => undefined),
    },
    shareText: jest.fn(async () => undefined),
    createId: randomUUID,
    getLocales: () => [{ languageCode: "en", regionCode: "GB" }],
    isOnline: async () => true,
    openUrl: jest.fn(async () => true),
    playHaptic: jest.fn(),
    ...overrides,
  }
}
