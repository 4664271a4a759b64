import AsyncStorage from "@react-native-async-storage/async-storage"
import { randomUUID } from "expo-crypto"
import { getLocales } from "expo-localization"

import type { AppServices } from "./appServices"
import { playHaptic } from "./haptics"
import { isOnline } from "./network/isOnline"

/** The services whose libraries run unchanged on a phone and in a browser. */
export function createPortableServices() {
  return {
    storage: AsyncStorage,
    createId: randomUUID,
    getLocales,
    isOnline,
    playHaptic,
  } satisfies Partial<AppServices>
}
