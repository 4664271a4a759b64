import { hash, randomBytes, randomUUID } from "node:crypto"

import {
  ERROR_STATUSES,
  PROVIDER_IDS,
  providerStartQuerySchema,
  RECOVERY_CODE_LENGTH,
  ROUTES,
} from "@loftline/api-contract"

const createError = (code) => ({ status: ERROR_STATUSES[code], body: { code, message: code } })
const createSuccess = (body) => ({ status: 200, body })

const FAULT_RESPONSES = {
  unauthorized: createError("invalidToken"),
  serverError: createError("serviceUnavailable"),
  captivePortal: { status: 200, body: "<!doctype html><title>Hotel Wi-Fi</title>" },
  captivePortal401: { status: 401, body: "<!doctype html><title>Hotel Wi-Fi</title>" },
  emptyReply: { status: 204, body: "" },
}
const ARTICLE_TITLES = { en: "How the estimate works", es: "Cómo funciona la estimación" }

/**
 * An in-memory stand-in for the server, reached through `adapter` by the app's real API client.
 * The contract suite keeps it in agreement with the server.
 */
export function createMemoryBackend() {
  const accountsByIdentity = new Map()
  const accountsByToken = new Map()
  const resultsByUserId = new Map()
  const signInCodes = new Map()

  function createAccount(provider, email) {
    const user = { id: randomUUID(), provider, email, createdAt: new Date().toISOString() }
    const account = { user }
    accountsByIdentity.set(`${provider}:${email}`, account)
    return account
  }

  const findAccount = (provider, email) => accountsByIdentity.get(`${provider}:${email}`)
  const upsertAccount = (...identity) => findAccount(...identity) ?? createAccount(...identity)

  function createSession(account, recoveryCode) {
    const token = randomUUID()
    accountsByToken.set(token, account)
    return createSuccess({ token, user: account.user, recoveryCode })
  }

  function deleteSessions(account) {
    for (const [token, owner] of accountsByToken)
      if (owner === account) accountsByToken.delete(token)
  }

  function setPassword(account, password) {
    const recoveryCode = randomBytes(RECOVERY_CODE_LENGTH / 2)
      .toString("hex")
      .toUpperCase()
    deleteSessions(Object.assign(account, { password, recoveryCode }))
    return createSession(account, recoveryCode.match(/.{4}/g).join("-"))
  }

  const listResults = ({ user }) =>
    (resultsByUserId.get(user.id) ?? []).toSorted((left, right) =>
      right.createdAt.localeCompare(left.createdAt),
    )

  const handlers = {
    authenticateWithEmail({ body: { mode, email, password, recoveryCode } }) {
      const account = findAccount("email", email)
      if (mode === "signUp") {
        if (account) return createError("emailTaken")
        return setPassword(createAccount("email", email), password)
      }
      if (mode === "recover") {
        if (account?.recoveryCode !== recoveryCode) return createError("invalidRecoveryCode")
        return setPassword(account, password)
      }
      return account?.password === password
        ? createSession(account)
        : createError("invalidCredentials")
    },
    authenticateWithProvider({ body: { code, codeVerifier, appleAuthorizationCode } }) {
      if (appleAuthorizationCode) return createSession(upsertAccount("apple", null))
      const issued = signInCodes.get(code)
      signInCodes.delete(code)
      return issued?.codeChallenge === hash("sha256", codeVerifier, "base64url")
        ? createSession(issued.account)
        : createError("invalidSignInCode")
    },
    deleteSession: ({ token }) => createSuccess({ deleted: accountsByToken.delete(token) }),
    listCloudResults: ({ account }) => createSuccess(listResults(account)),
    exportAccount: ({ account }) =>
      createSuccess({
        exportedAt: new Date().toISOString(),
        notice: "Fits saved on your phone are never uploaded.",
        user: account.user,
        cloudResults: listResults(account),
      }),
    deleteAccount({ account }) {
      deleteSessions(account)
      accountsByIdentity.delete(`${account.user.provider}:${account.user.email}`)
      resultsByUserId.delete(account.user.id)
      return createSuccess({ deleted: true })
    },
    listHelpArticles({ query }) {
      const sections = [{ heading: "Section heading", body: "Section body" }]
      const title = ARTICLE_TITLES[query.lang]
      return createSuccess({ articles: [{ id: "estimate", title, summary: "Summary", sections }] })
    },
    listProviders: () => createSuccess({ providers: PROVIDER_IDS }),
    getHealth: () => createSuccess({ status: "ok" }),
  }

  function handleRequest({ method, url, headers, data = "null", params = {} }) {
    const [routeName, { schema }] = Object.entries(ROUTES).find(
      ([, route]) => route.method === method.toUpperCase() && route.url === url,
    )
    const body = schema.body?.safeParse(JSON.parse(data))
    const query = schema.querystring?.safeParse(params)
    if (body?.error || query?.error) return createError("invalidRequest")
    const token = headers.Authorization?.replace("Bearer ", "")
    const account = accountsByToken.get(token)
    if (schema.security && !account) return createError("invalidToken")
    return handlers[routeName]({ account, token, body: body?.data, query: query?.data })
  }

  const backend = {
    requests: [],
    /** Applies to requests sent from now on. A delayed response ignores the abort signal. */
    delayMs: 0,
    /** "networkError" or a key of FAULT_RESPONSES. A request with a fault changes no data. */
    fault: null,

    async adapter(config) {
      const { delayMs, fault } = backend
      backend.requests.push(config)
      const response = fault ? FAULT_RESPONSES[fault] : handleRequest(config)
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs))
      if (fault === "networkError") throw new Error("Network Error")
      const { status, body } = response
      return { config, status, data: typeof body === "string" ? body : JSON.stringify(body) }
    },

    /** Plays the browser and the provider, and resolves to the redirect to the app. */
    async completeBrowserSignIn(startUrl, email) {
      const { pathname, searchParams } = new URL(startUrl)
      const { redirectUri, state, codeChallenge } = providerStartQuerySchema.parse(
        Object.fromEntries(searchParams),
      )
      const code = randomUUID()
      signInCodes.set(code, {
        account: upsertAccount(pathname.split("/")[3], email),
        codeChallenge,
      })
      return `${redirectUri}?${new URLSearchParams({ code, state })}`
    },

    async importResults(results) {
      for (const result of results) {
        resultsByUserId.set(result.userId, [...(resultsByUserId.get(result.userId) ?? []), result])
      }
    },
  }
  return backend
}
