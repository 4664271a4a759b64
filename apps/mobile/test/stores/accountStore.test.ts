import { APP_REDIRECT_URI, ROUTES } from "@loftline/api-contract"
import { getNetworkStateAsync } from "expo-network"

import { isOnline } from "@/services/network/isOnline"
import { createAccountStore } from "@/stores/accountStore"

import { createCredentials } from "../support/accountData"
import { createTestServices } from "../support/createTestServices"

jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  getNetworkStateAsync: jest.fn(async () => ({})),
}))
jest.useFakeTimers()

let services, backend, store

const signUp = () => store.getState().signInWithEmail({ mode: "signUp", ...createCredentials() })
const listResults = () => store.getState().sendRequest(ROUTES.listCloudResults)

async function getUserAfterRestart() {
  const restartedStore = createAccountStore(services)
  await restartedStore.getState().restoreSession()
  return restartedStore.getState().user
}

beforeEach(() => {
  services = createTestServices({ isOnline })
  backend = services.account.backend
  store = createAccountStore(services)
})

test("a session survives a restart without a request, and the recovery code is not stored", async () => {
  await signUp()
  const { user, recoveryCode } = store.getState()
  expect(await getUserAfterRestart()).toEqual(user)
  expect(await services.account.sessionStorage.readSession()).not.toContain(recoveryCode)
  expect(backend.requests).toHaveLength(1)
})

test("a call ends at 10 s although the transport never times out, and its late response is ignored", async () => {
  backend.delayMs = 11_000
  const onSettled = jest.fn()
  signUp().then(onSettled)
  await jest.advanceTimersByTimeAsync(9_999)
  expect(onSettled).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  expect(onSettled).toHaveBeenCalledWith("connection")
  expect(backend.requests[0].signal.aborted).toBe(true)
  await jest.advanceTimersByTimeAsync(2_000)
  expect([store.getState().user, await getUserAfterRestart()]).toEqual([null, null])
})

test("the network state is queried on each call, and the request decides when it is wrong or unknown", async () => {
  await signUp()
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false })
  expect(await listResults()).toMatchObject({ failure: "connection" })
  expect(backend.requests).toHaveLength(1)
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: undefined })
  expect(await listResults()).toEqual({ ok: true, data: [] })
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: true, isInternetReachable: true })
  backend.fault = "networkError"
  expect(await listResults()).toMatchObject({ failure: "connection" })
})

test.each(["networkError", "serverError", "captivePortal", "captivePortal401", "emptyReply"])(
  "%s neither signs out, exports nor counts as a deletion",
  async (fault) => {
    await signUp()
    const { user, exportAccount, deleteAccount } = store.getState()
    backend.fault = fault
    expect([await exportAccount("en"), await deleteAccount()]).toEqual(["connection", "connection"])
    expect(store.getState()).toMatchObject({ user, notice: null })
    expect(services.fileSharing.shareJsonFile).not.toHaveBeenCalled()
    expect(services.fileSharing.deleteSharedFiles).not.toHaveBeenCalled()
  },
)

test("a 401 signs out and clears the stored token", async () => {
  await signUp()
  backend.fault = "unauthorized"
  await listResults()
  expect(store.getState()).toMatchObject({ user: null, notice: "sessionEnded" })
  expect(await getUserAfterRestart()).toBeNull()
})

test("a 401 for an older token leaves the newer session", async () => {
  await signUp()
  Object.assign(backend, { delayMs: 5_000, fault: "unauthorized" })
  const staleRequest = listResults()
  await jest.advanceTimersByTimeAsync(1)
  Object.assign(backend, { delayMs: 0, fault: null })
  await store.getState().signOut()
  await signUp()
  const { user } = store.getState()
  await jest.advanceTimersByTimeAsync(5_000)
  expect(await staleRequest).toMatchObject({ failure: "invalidToken" })
  expect(store.getState()).toMatchObject({ user: { id: user.id }, notice: null })
  expect(await getUserAfterRestart()).toEqual(user)
})

test("sign-out works offline and before the session was restored", async () => {
  await signUp()
  Object.assign(backend, { delayMs: 60_000, fault: "networkError" })
  await createAccountStore(services).getState().signOut()
  expect(await getUserAfterRestart()).toBeNull()
})

test("sign-out ends the session on the server, and sends nothing for a guest", async () => {
  await store.getState().signOut()
  await jest.advanceTimersByTimeAsync(1)
  expect(backend.requests).toEqual([])
  await signUp()
  await createAccountStore(services).getState().signOut()
  await jest.advanceTimersByTimeAsync(1)
  expect(await listResults()).toMatchObject({ failure: "invalidToken" })
})

test("deletion removes shared files, and an export that arrives afterwards writes none", async () => {
  await signUp()
  backend.delayMs = 5_000
  const pendingExport = store.getState().exportAccount("en")
  await jest.advanceTimersByTimeAsync(1)
  backend.delayMs = 0
  expect(await store.getState().deleteAccount()).toBeNull()
  await jest.advanceTimersByTimeAsync(5_000)
  await pendingExport
  expect(store.getState()).toMatchObject({ user: null, notice: "accountDeleted" })
  expect(services.fileSharing.deleteSharedFiles).toHaveBeenCalledTimes(1)
  expect(services.fileSharing.shareJsonFile).not.toHaveBeenCalled()
})

test.each([
  ["closing the browser", () => null, "cancelled"],
  ["declining", (state) => `${APP_REDIRECT_URI}?error=cancelled&state=${state}`, "cancelled"],
  [
    "a rate limit",
    (state) => `${APP_REDIRECT_URI}?error=rateLimited&state=${state}`,
    "rateLimited",
  ],
  ["another request's state", () => `${APP_REDIRECT_URI}?code=code&state=other`, "providerFailed"],
  ["a missing browser", () => Promise.reject(new Error("No matching activity")), "providerFailed"],
])(
  "%s ends a provider sign-in with no code exchange",
  async (_, getResponseUrl, expectedFailure) => {
    services.account.openAuthSession.mockImplementation(async (url) =>
      getResponseUrl(new URL(url).searchParams.get("state")),
    )
    expect(await store.getState().signInWithProvider("google")).toBe(expectedFailure)
    expect(backend.requests.map(({ url }) => url)).toEqual(["/health"])
  },
)

test("the browser does not open while the server is unreachable", async () => {
  backend.fault = "networkError"
  expect(await store.getState().signInWithProvider("google")).toBe("connection")
  expect(services.account.openAuthSession).not.toHaveBeenCalled()
})
