import type { ApiClient } from "../api/apiClient"

export interface SessionStorage {
  readSession(): Promise<string | null>
  writeSession(serializedSession: string): Promise<void>
  deleteSession(): Promise<void>
}

export interface AccountServices {
  api: ApiClient
  sessionStorage: SessionStorage
  /** Must be listed in the server's REDIRECT_URIS. */
  redirectUri: string
  /** Resolves to the URL at which the browser reached `redirectUri`, or `null` if it was closed. */
  openAuthSession(url: string, redirectUri: string): Promise<string | null>
  /** Opens Apple's own sheet where there is one. Resolves to `null` if the user cancels. */
  requestAppleCode: ((nonce: string) => Promise<string | null>) | null
  computeSha256Base64(text: string): Promise<string>
  /** Resolves to whether the clipboard accepted `text`. */
  copyText(text: string): Promise<boolean>
}
