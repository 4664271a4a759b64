import { File } from "expo-file-system"
import { Platform } from "react-native"

import { MAX_BACKUP_BYTES } from "@/services/backup/backupFile"
import { pickBackup } from "@/services/backup/pickBackup"
import { pickNativeTextFile } from "@/services/sharing/pickNativeTextFile"

jest.mock("expo-file-system", () => ({ File: { pickFileAsync: jest.fn() } }))
afterEach(() => jest.restoreAllMocks())

describe.each([
  ["ios", "deletes its temporary copy", 1],
  ["android", "keeps the user's document", 0],
])("%s %s", (platform, _behavior, expectedDeleteCount) => {
  test.each([
    ["notBackup", MAX_BACKUP_BYTES, async () => "[]"],
    ["tooLarge", MAX_BACKUP_BYTES + 1, async () => "[]"],
    ["readFailed", 1, () => Promise.reject(new Error("Injected read failure"))],
  ])("after %s", async (failure, size, text) => {
    jest.replaceProperty(Platform, "OS", platform)
    const file = { size, text, delete: jest.fn() }
    File.pickFileAsync.mockResolvedValue({ result: file, canceled: false })
    expect(await pickBackup(pickNativeTextFile)).toEqual({ failure })
    expect(file.delete).toHaveBeenCalledTimes(expectedDeleteCount)
  })
})

test("cancelling the picker is not a failure", async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true })
  expect(await pickBackup(pickNativeTextFile)).toBeNull()
})
