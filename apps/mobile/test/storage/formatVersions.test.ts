import { readFileSync } from "node:fs"
import path from "node:path"

import { parseBackupFile } from "@/services/backup/backupFile"
import { FORMAT_VERSION } from "@/services/storage/recordFormat"

import { createMemoryStorage } from "../support/createMemoryStorage"
import { launchStores, waitForStorage } from "../support/storeDriver"

// The fixtures are what released versions wrote. Never edit them; add a directory per new version.
describe.each(Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1))(
  "format version %i",
  (version) => {
    const readFixture = (fileName) =>
      readFileSync(
        path.join(__dirname, `../fixtures/storedData/version${version}`, fileName),
        "utf8",
      )

    test("every stored record opens whole and is not rewritten", async () => {
      const records = Object.entries(JSON.parse(readFixture("records.json")))
      const listData = (kind) =>
        records.filter(([key]) => key.startsWith(`loftline:${kind}:`)).map(([, { data }]) => data)
      const entries = records.map(([key, record]) => [key, JSON.stringify(record)])
      const storage = createMemoryStorage(entries)
      const stores = await launchStores(storage)

      expect(await waitForStorage(stores)).toMatchObject({
        fits: listData("fit"),
        followUps: listData("followUp"),
      })
      expect([stores.settings.getState()]).toMatchObject(listData("settings"))
      expect([stores.profile.getState().profile]).toMatchObject(listData("profile"))
      expect([stores.assessment.getState().draft]).toMatchObject(listData("draft"))
      expect([...storage.entries]).toEqual(entries)
    })

    test("the backup file restores whole", async () => {
      const text = readFixture("backup.json")
      const storage = createMemoryStorage()
      const stores = await launchStores(storage)
      await stores.savedFits.getState().restoreBackup(parseBackupFile(text).backup)

      const { fits, followUps } = JSON.parse(text)
      expect(await waitForStorage(await launchStores(storage))).toMatchObject({ fits, followUps })
    })
  },
)
