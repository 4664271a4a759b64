import {
  type AuthResponse,
  type EmailAuthRequest,
  type ProviderId,
  ROUTES,
  sessionSchema,
  type User,
} from "@loftline/api-contract"
import type { Language } from "@loftline/fit-engine"
import { createStore } from "zustand"

import { authorizeWithProvider, type SignInFailure } from "@/services/account/authorizeWithProvider"
import type { SendRequest } from "@/services/api/apiClient"
import { type ApiFailure, type ApiResult, CONNECTION_FAILURE } from "@/services/api/apiResult"
import type { AppServices } from "@/services/appServices"

const EXPORT_FILE_NAME = "loftline-account.json"

/** Each action that can fail resolves to its failure, or to `null` on success. */
export interface AccountState {
  /** False until `restoreSession` has read the stored session. */
  isRestored: boolean
  user: User | null
  /** Held in memory from sign-up or recovery until the user confirms having saved it. */
  recoveryCode: string | null
  notice: "sessionEnded" | "sessionNotStored" | "accountDeleted" | null
  /** Reads storage once, and sends no request. */
  restoreSession(): Promise<void>
  /** Sends the session's token, if any, and signs out when the server rejects it. */
  sendRequest: SendRequest
  signInWithEmail(request: EmailAuthRequest): Promise<ApiFailure | null>
  signInWithProvider(providerId: ProviderId): Promise<SignInFailure | null>
  /** Works offline and before `restoreSession`. Rejects only if storage keeps the session. */
  signOut(): Promise<void>
  exportAccount(language: Language): Promise<ApiFailure | "shareFailed" | null>
  deleteAccount(): Promise<ApiFailure | null>
  dismissRecoveryCode(): void
  dismissNotice(): void
}

const ignoreError = () => undefined

export function createAccountStore(services: AppServices) {
  const { api, sessionStorage } = services.account
  let token: string | undefined
  let restoration: Promise<void> | undefined

  return createStore<AccountState>((set, get) => {
    async function readStoredSession() {
      try {
        const session = sessionSchema.parse(JSON.parse((await sessionStorage.readSession()) ?? ""))
        token = session.token
        set({ isRestored: true, user: session.user })
      } catch {
        // An absent, malformed or undecryptable value means signed out.
        set({ isRestored: true })
      }
    }

    const restoreSession = () => (restoration ??= readStoredSession())

    async function startSession(result: ApiResult<AuthResponse>) {
      if (!result.ok) return result.failure
      const { recoveryCode = null, ...session } = result.data
      token = session.token
      const notice = await sessionStorage.writeSession(JSON.stringify(session)).then(
        () => null,
        () => "sessionNotStored" as const,
      )
      set({ user: session.user, recoveryCode, notice })
      return null
    }

    function resetSessionState(notice: AccountState["notice"]) {
      token = undefined
      set({ user: null, recoveryCode: null, notice })
    }

    /** The server has ended this session, so a copy left in storage is harmless. */
    async function discardEndedSession(notice: AccountState["notice"]) {
      resetSessionState(notice)
      await sessionStorage.deleteSession().catch(ignoreError)
    }

    const sendRequest: SendRequest = async (route, options) => {
      await restoreSession()
      const sentToken = token
      if (!(await services.isOnline())) return CONNECTION_FAILURE
      const result = await api.sendRequest(route, { ...options, token: sentToken })
      const isCurrentToken = sentToken !== undefined && sentToken === token
      if (!result.ok && result.failure === "invalidToken" && isCurrentToken) {
        await discardEndedSession("sessionEnded")
      }
      return result
    }

    return {
      isRestored: false,
      user: null,
      recoveryCode: null,
      notice: null,
      restoreSession,
      sendRequest,

      signInWithEmail: async (body) =>
        startSession(await sendRequest(ROUTES.authenticateWithEmail, { body })),

      async signInWithProvider(providerId) {
        // Otherwise an unreachable server would appear as an error page in the browser.
        const health = await sendRequest(ROUTES.getHealth)
        if (!health.ok) return health.failure
        const authorization = await authorizeWithProvider(services, providerId)
        if (!authorization.ok) return authorization.failure
        const body = authorization.data
        return startSession(await sendRequest(ROUTES.authenticateWithProvider, { body }))
      },

      async signOut() {
        await restoreSession()
        await sessionStorage.deleteSession()
        if (token) void api.sendRequest(ROUTES.deleteSession, { token })
        resetSessionState(null)
      },

      async exportAccount(lang) {
        const result = await sendRequest(ROUTES.exportAccount, { query: { lang } })
        if (!result.ok) return result.failure
        // A response that arrives after a sign-out or deletion must not write a file.
        if (result.data.user.id !== get().user?.id) return "invalidToken"
        const json = JSON.stringify(result.data, null, 2)
        return services.fileSharing.shareJsonFile(EXPORT_FILE_NAME, json).then(
          () => null,
          () => "shareFailed",
        )
      },

      async deleteAccount() {
        const result = await sendRequest(ROUTES.deleteAccount)
        if (!result.ok) return result.failure
        await discardEndedSession("accountDeleted")
        // The next launch deletes shared files again.
        await services.fileSharing.deleteSharedFiles().catch(ignoreError)
        return null
      },

      dismissRecoveryCode: () => set({ recoveryCode: null }),
      dismissNotice: () => set({ notice: null }),
    }
  })
}
