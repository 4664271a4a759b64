import { createCatalogPillow, validateFitName } from "@loftline/fit-engine"
import fc from "fast-check"

import { parseBackupFile } from "@/services/backup/backupFile"
import { FORMAT_VERSION } from "@/services/storage/recordFormat"

import { createMemoryStorage } from "../support/createMemoryStorage"
import {
  buildFit,
  buildFollowUp,
  encodeBackup,
  encodeEntries,
  PAUSED_ANSWERS,
} from "../support/recordBuilders"
import { launchStores, waitForStorage } from "../support/storeDriver"

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 50 }
const fit = buildFit(1)
const pausedFit = buildFit(1, PAUSED_ANSWERS)
const followUp = buildFollowUp(fit, 1)
const cleanJson = encodeBackup([fit], [followUp])
const document = JSON.parse(cleanJson)

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === "object" && !Array.isArray(value)
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value
}

test.each([
  ["a byte-order mark", `\uFEFF${cleanJson}`],
  ["CRLF", `${JSON.stringify(document, null, 2)}\n`.replaceAll("\n", "\r\n")],
  ["tab indentation", JSON.stringify(document, null, "\t")],
  ["reordered keys", JSON.stringify(document, reverseKeys)],
])("a backup with %s reads like a clean one", (_name, text) => {
  expect(parseBackupFile(text)).toEqual({
    backup: { createdAt: document.createdAt, fits: [fit], followUps: [followUp] },
  })
})

test("a backup cut at any length is reported as truncated", () => {
  const failures = Array.from(
    cleanJson,
    (_, length) => parseBackupFile(cleanJson.slice(0, length)).failure,
  )
  expect(new Set(failures)).toEqual(new Set(["truncated"]))
})

test.each([
  ["an account export", "accountExport", '{"user":{"id":"1"},"cloudResults":[]}'],
  [
    "a newer format",
    "newerVersion",
    JSON.stringify({ format: document.format, version: FORMAT_VERSION + 1 }),
  ],
  ["other JSON", "notBackup", "[1]"],
  ["a PDF", "notBackup", "%PDF-1.7"],
  ["a rating out of range", "corrupt", encodeBackup([fit], [{ ...followUp, comfort: 6 }])],
  ["an impossible date", "corrupt", encodeBackup([fit], [{ ...followUp, date: "2026-02-30" }])],
  ["a follow-up with no pillow", "corrupt", encodeBackup([fit], [{ ...followUp, freeText: null }])],
  ["a follow-up with no fit", "corrupt", encodeBackup([], [followUp])],
  ["a repeated ID", "corrupt", encodeBackup([fit, fit])],
  ["an ID with the key separator", "corrupt", encodeBackup([{ ...fit, id: "a:b" }])],
  [
    "a fit with no primary range",
    "corrupt",
    encodeBackup([{ ...fit, result: { ...fit.result, targets: [] } }]),
  ],
  ["a paused fit with matches", "corrupt", encodeBackup([{ ...pausedFit, result: fit.result }])],
  [
    "a paused fit with a catalog follow-up",
    "corrupt",
    encodeBackup([pausedFit], [{ ...followUp, ...createCatalogPillow(fit.products[0]) }]),
  ],
])("%s is rejected as %s", (_name, failure, text) => {
  expect(parseBackupFile(text)).toEqual({ failure })
})

test("a restore keeps the newer of each record, and repeating it writes nothing", async () => {
  // Each entry is the year in which that fit and its follow-up were updated, or null if absent.
  const yearsArbitrary = fc.array(fc.option(fc.integer({ min: 2024, max: 2026 })), {
    minLength: 3,
    maxLength: 3,
  })

  function buildRecords(versions) {
    const fits = versions
      .flatMap(({ year, name }, index) =>
        year ? { ...buildFit(index), name, updatedAt: `${year}-06-01T00:00:00.000Z` } : [],
      )
      .reverse()
    const followUps = fits.map((parent) =>
      buildFollowUp(parent, 1, { note: parent.name, updatedAt: parent.updatedAt }),
    )
    return { fits, followUps }
  }

  await fc.assert(
    fc.asyncProperty(yearsArbitrary, yearsArbitrary, async (localYears, backupYears) => {
      const localVersions = localYears.map((year) => ({ year, name: "Local" }))
      const backupVersions = backupYears.map((year) => ({ year, name: "Backup" }))
      const local = buildRecords(localVersions)
      const storage = createMemoryStorage(encodeEntries(local.fits, local.followUps))
      await (
        await launchStores(storage)
      ).savedFits
        .getState()
        .restoreBackup(buildRecords(backupVersions))

      storage.failOperation("write")
      const restarted = await launchStores(storage)
      await restarted.savedFits.getState().restoreBackup(buildRecords(backupVersions))
      const expectedVersions = localVersions.map((version, index) =>
        backupYears[index] > version.year ? backupVersions[index] : version,
      )
      expect(await waitForStorage(restarted)).toEqual(buildRecords(expectedVersions))
    }),
    PROPERTY_OPTIONS,
  )
})

test("a rename made after the clock was set back survives a restore", async () => {
  const futureFit = { ...fit, updatedAt: "2099-01-01T00:00:00.000Z" }
  const { savedFits } = await launchStores(createMemoryStorage(encodeEntries([futureFit])))
  await savedFits.getState().renameFit(fit.id, "Renamed")
  await savedFits.getState().restoreBackup({ fits: [futureFit], followUps: [] })
  expect(savedFits.getState().fits[0].name).toBe("Renamed")
})

test("names and notes come back as typed from storage and from a backup", async () => {
  const nameArbitrary = fc
    .string({ unit: "grapheme", maxLength: 15 })
    .filter((name) => name === name.trim() && !validateFitName(name))
  await fc.assert(
    fc.asyncProperty(nameArbitrary, fc.string({ unit: "binary" }), async (name, note) => {
      const storage = createMemoryStorage(encodeEntries([fit]))
      const state = (await launchStores(storage)).savedFits.getState()
      await state.renameFit(fit.id, name)
      await state.saveFollowUp(fit.id, followUp.id, { ...followUp, note })
      const { fits, followUps } = await waitForStorage(await launchStores(storage))
      expect(parseBackupFile(encodeBackup(fits, followUps)).backup).toMatchObject({
        fits: [{ name }],
        followUps: [{ note }],
      })
    }),
    {
      ...PROPERTY_OPTIONS,
      examples: [
        ['José "%{date}"', " a\u0301 \\ \r\n"],
        ["😴".repeat(40), "😴".repeat(500)],
      ],
    },
  )
})
