import { randomUUID } from "node:crypto"

import { NativeDatePicker } from "@/services/datePicker/NativeDatePicker"

import { createMemoryStorage } from "./createMemoryStorage"
import { createTestAccountServices } from "./createTestAccountServices"
import { createTestPhotoServices } from "./createTestPhotoServices"

export function createTestServices(overrides = {}) {
  return {
    photo: createTestPhotoServices(),
    account: createTestAccountServices(),
    storage: createMemoryStorage(),
    pickTextFile: jest.fn(async () => null),
    DatePicker: NativeDatePicker,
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
