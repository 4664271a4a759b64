import type { AppServices } from "@/services/appServices"

import type { AppStores } from "./appStores"

/** The whole of "Erase everything on this phone". Every step can be repeated after a rejection. */
export async function eraseEverything(stores: AppStores, services: AppServices): Promise<void> {
  await stores.account.getState().signOut()
  await services.fileSharing.deleteSharedFiles()
  await stores.persistence.getState().clearStoredData()
}
