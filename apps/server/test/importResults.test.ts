import { spawnSync } from "node:child_process"
import { randomUUID } from "node:crypto"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

import { expect, onTestFinished, test } from "vitest"

import { startTestServer } from "./support/testServer"
import { createSampleResults } from "../dev/sampleResults"
import { SERVER_DIRECTORY } from "../dev/serverProcess"
import { importCloudResults } from "../src/cloudResults/importCloudResults"

const api = await startTestServer()

function runImportCommand(fileContents) {
  const directory = mkdtempSync(path.join(tmpdir(), "loftline-import-"))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  writeFileSync(path.join(directory, "results.json"), fileContents)
  return spawnSync(process.execPath, ["dist/importResults.js", "results.json"], {
    cwd: SERVER_DIRECTORY,
    encoding: "utf8",
    env: { ...process.env, DATABASE_URL: api.databaseUrl, INIT_CWD: directory },
  })
}

test("repeating the command changes nothing, even after an editor rewrote the file", async () => {
  const { token, user } = await api.signUp()
  const results = createSampleResults(user.id)
  expect(runImportCommand(JSON.stringify(results))).toMatchObject({
    status: 0,
    stdout: "Cloud results: 2 added, 0 already present\n",
  })
  const rewrittenResults = results.map(({ id, userId, createdAt, summary }) => ({
    summary,
    createdAt: createdAt.replace("12:00:00.000Z", "13:00:00+01:00"),
    userId: userId.toUpperCase(),
    id,
  }))
  const rewrittenFile = `\ufeff${JSON.stringify(rewrittenResults, null, "\t").replaceAll("\n", "\r\n")}`
  expect(runImportCommand(rewrittenFile).stdout).toBe("Cloud results: 0 added, 2 already present\n")
  expect((await api.listResults(token)).body).toEqual(results)
})

test("a truncated file fails with one line that names it", () => {
  expect(runImportCommand('[{"id":')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Cannot read .*results\.json as UTF-8 JSON: .*\n$/),
  })
})

test.each([
  ["an unknown user", { userId: randomUUID() }, /Result last: no account has userId/],
  ["an invalid date", { createdAt: "yesterday" }, /\[1001\]\.createdAt/],
  ["a NUL in its ID", { id: "a\0" }, /\[1001\]\.id/],
  ["a reused ID", { id: "result-0" }, /Result result-0: another result/],
])("a last record with %s imports nothing", async (_, fields, expectedMessage) => {
  const { token, user } = await api.signUp()
  const [first, second] = createSampleResults(user.id)
  const results = [
    ...Array.from({ length: 1001 }, (_, index) => ({ ...first, id: `result-${index}` })),
    { ...second, id: "last", ...fields },
  ]
  await expect(importCloudResults(api.databaseUrl, results)).rejects.toThrow(expectedMessage)
  expect((await api.listResults(token)).body).toEqual([])
})

test("a stored result is never moved to another user", async () => {
  const [owner, other] = [await api.signUp(), await api.signUp()]
  const results = await api.seedResults(owner.user.id)
  await expect(
    importCloudResults(api.databaseUrl, [{ ...results[0], userId: other.user.id }]),
  ).rejects.toThrow("different content")
  expect((await api.listResults(owner.token)).body).toEqual(results)
})
