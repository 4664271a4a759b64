import AsyncStorage from "@react-native-async-storage/async-storage"
import { signInAsync } from "expo-apple-authentication"
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store"

import { createNativeAccountServices } from "@/services/account/createNativeAccountServices"
import { createAccountStore } from "@/stores/accountStore"

import { createCredentials } from "../support/accountData"
import { createTestServices } from "../support/createTestServices"

const mockKeychain = new Map()

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("expo-secure-store", () => ({
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void mockKeychain.delete(key)),
}))
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  signInAsync: jest.fn(),
}))

let services, backend

async function launchStore() {
  const store = createAccountStore(services)
  await store.getState().restoreSession()
  return store
}

async function launchSignedInStore() {
  const store = await launchStore()
  await store.getState().signInWithEmail({ mode: "signUp", ...createCredentials() })
  return store
}

beforeEach(async () => {
  mockKeychain.clear()
  await AsyncStorage.clear()
  services = createTestServices()
  backend = services.account.backend
  services.account = { ...createNativeAccountServices(), api: services.account.api }
})

test("the token is kept in the secure store only", async () => {
  const { user } = (await launchSignedInStore()).getState()
  const { token } = JSON.parse([...mockKeychain.values()][0])
  const plainEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(JSON.stringify(plainEntries)).not.toContain(token)
  expect((await launchStore()).getState().user).toEqual(user)
})

test("a keychain entry that survived an uninstall means signed out, and is deleted", async () => {
  await launchSignedInStore()
  await AsyncStorage.clear()
  await AsyncStorage.setItem("fit", "restored")
  expect((await launchStore()).getState()).toMatchObject({ isRestored: true, user: null })
  expect(mockKeychain.size).toBe(0)
  expect(await AsyncStorage.getItem("fit")).toBe("restored")
})

test("an Android value that cannot be decrypted means signed out, and sign-in still works", async () => {
  await launchSignedInStore()
  await AsyncStorage.setItem("fit", "saved")
  getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"))
  expect((await launchStore()).getState()).toMatchObject({ isRestored: true, user: null })
  expect(await AsyncStorage.getItem("fit")).toBe("saved")
  const { user } = (await launchSignedInStore()).getState()
  expect((await launchStore()).getState().user.id).toBe(user.id)
})

test("a failed keychain write still yields the recovery code, with a notice", async () => {
  setItemAsync.mockRejectedValueOnce(new Error("Storage is full"))
  expect((await launchSignedInStore()).getState()).toMatchObject({
    recoveryCode: expect.any(String),
    notice: "sessionNotStored",
  })
})

test("sign-out fails only when neither the keychain entry nor its marker can be deleted", async () => {
  const store = await launchSignedInStore()
  const error = new Error("Storage is unavailable")
  deleteItemAsync.mockRejectedValueOnce(error).mockRejectedValueOnce(error)
  AsyncStorage.removeItem.mockRejectedValueOnce(error)
  await expect(store.getState().signOut()).rejects.toBe(error)
  expect(store.getState().user).not.toBeNull()
  await store.getState().signOut()
  expect((await launchStore()).getState().user).toBeNull()
})

test("on iOS, Apple's sheet can be cancelled, and its code is sent with its nonce", async () => {
  const { signInWithProvider } = (await launchStore()).getState()
  signInAsync.mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" })
  expect(await signInWithProvider("apple")).toBe("cancelled")
  signInAsync.mockResolvedValueOnce({ authorizationCode: "c1.0.apple-code" })
  expect(await signInWithProvider("apple")).toBeNull()
  expect(JSON.parse(backend.requests.at(-1).data)).toEqual({
    appleAuthorizationCode: "c1.0.apple-code",
    nonce: signInAsync.mock.lastCall[0].nonce,
  })
})
