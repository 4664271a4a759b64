import AsyncStorage from "@react-native-async-storage/async-storage"
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store"

import type { SessionStorage } from "./accountServices"

const SESSION_KEY = "account.session"
/** The iOS keychain survives an uninstall. This marker does not, and a session needs both. */
const MARKER_KEY = "account.hasSession"

export const nativeSessionStorage: SessionStorage = {
  async readSession() {
    if (await AsyncStorage.getItem(MARKER_KEY)) return getItemAsync(SESSION_KEY)
    await deleteItemAsync(SESSION_KEY)
    return null
  },

  async writeSession(serializedSession) {
    await setItemAsync(SESSION_KEY, serializedSession, {
      keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    })
    await AsyncStorage.setItem(MARKER_KEY, "true")
  },

  async deleteSession() {
    // Either deletion alone ends the session.
    const [secret, marker] = await Promise.allSettled([
      deleteItemAsync(SESSION_KEY),
      AsyncStorage.removeItem(MARKER_KEY),
    ])
    if (secret.status === "rejected" && marker.status === "rejected") throw secret.reason
  },
}
