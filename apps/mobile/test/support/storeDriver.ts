import { createAppStores } from "@/stores/appStores"

import { createTestServices } from "./createTestServices"

/** Starts the app's stores on `storage`, as a launch does, without rendering. */
export async function launchStores(storage) {
  const services = createTestServices({ storage })
  const stores = createAppStores(services)
  await stores.persistence.getState().loadStoredData()
  await waitForStorage(stores)
  return stores
}

/** Resolves to the fits and follow-ups once every queued storage task has finished. */
export function waitForStorage(stores) {
  return stores.savedFits.getState().exportRecords()
}
