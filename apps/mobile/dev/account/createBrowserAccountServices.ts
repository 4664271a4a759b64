import type { AccountServices } from "@/services/account/accountServices"
import { createPortableAccountServices } from "@/services/account/createPortableAccountServices"

const SESSION_KEY = "account.session"

export function createBrowserAccountServices(): AccountServices {
  return {
    ...createPortableAccountServices(),
    // A browser has no keychain.
    sessionStorage: {
      readSession: async () => localStorage.getItem(SESSION_KEY),
      writeSession: async (session) => localStorage.setItem(SESSION_KEY, session),
      deleteSession: async () => localStorage.removeItem(SESSION_KEY),
    },
    redirectUri: `${location.origin}/`,
    requestAppleCode: null,
  }
}
