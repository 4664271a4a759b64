import { setStringAsync } from "expo-clipboard"
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from "expo-crypto"
import { openAuthSessionAsync } from "expo-web-browser"

import { environment } from "@/config/environment"

import type { AccountServices } from "./accountServices"
import { createApiClient } from "../api/apiClient"

/** The account services whose libraries run unchanged on a phone and in a browser. */
export function createPortableAccountServices() {
  return {
    api: createApiClient(environment.apiUrl),
    async openAuthSession(url, redirectUri) {
      const result = await openAuthSessionAsync(url, redirectUri)
      return result.type === "success" ? result.url : null
    },
    computeSha256Base64: (text) =>
      digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
    copyText: setStringAsync,
  } satisfies Partial<AccountServices>
}
