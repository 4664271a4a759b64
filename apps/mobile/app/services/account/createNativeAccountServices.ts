import { APP_REDIRECT_URI } from "@loftline/api-contract"
import { AppleAuthenticationScope, signInAsync } from "expo-apple-authentication"
import { Platform } from "react-native"

import type { AccountServices } from "./accountServices"
import { createPortableAccountServices } from "./createPortableAccountServices"
import { nativeSessionStorage } from "./nativeSessionStorage"

async function requestAppleCode(nonce: string): Promise<string | null> {
  try {
    const credential = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.EMAIL],
    })
    return credential.authorizationCode
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null
    throw error
  }
}

export function createNativeAccountServices(): AccountServices {
  return {
    ...createPortableAccountServices(),
    sessionStorage: nativeSessionStorage,
    redirectUri: APP_REDIRECT_URI,
    requestAppleCode: Platform.OS === "ios" ? requestAppleCode : null,
  }
}
