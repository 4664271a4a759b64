import { hash } from "node:crypto"

import { APP_REDIRECT_URI } from "@loftline/api-contract"

import { createApiClient } from "@/services/api/apiClient"

import { createMemoryBackend } from "./memoryBackend"

export function createTestAccountServices() {
  const backend = createMemoryBackend()
  let storedSession = null
  return {
    backend,
    api: createApiClient("https://api.loftline.test", backend.adapter),
    sessionStorage: {
      readSession: async () => storedSession,
      writeSession: async (session) => void (storedSession = session),
      deleteSession: async () => void (storedSession = null),
    },
    redirectUri: APP_REDIRECT_URI,
    openAuthSession: jest.fn((url) => backend.completeBrowserSignIn(url, "ana@example.com")),
    requestAppleCode: null,
    computeSha256Base64: async (text) => hash("sha256", text, "base64"),
    copyText: jest.fn(async () => true),
  }
}
