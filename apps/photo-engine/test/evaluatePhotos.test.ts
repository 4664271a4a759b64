import { spawnSync } from "node:child_process"
import { cpSync, mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

import { expect, onTestFinished, test, vi } from "vitest"

import { summarizeEvaluation } from "../scripts/evaluation/summary"

vi.setConfig({ testTimeout: 120_000 })

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, "fixtures")

function runEvaluation(directory) {
  const cwd = path.join(import.meta.dirname, "../../..")
  return spawnSync("npm", ["run", "--silent", "eval:photos", "--", directory], {
    cwd,
    encoding: "utf8",
  })
}

function createDirectory(labels) {
  const directory = mkdtempSync(path.join(tmpdir(), "loftline-photos-"))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  cpSync(FIXTURE_DIRECTORY, directory, { recursive: true })
  writeFileSync(path.join(directory, "labels.json"), JSON.stringify(labels))
  return directory
}

test("the fixtures get their labelled outcomes and shoulder breadth", () => {
  const { status, stdout, stderr } = runEvaluation(FIXTURE_DIRECTORY)
  expect(stderr).toContain("Acceptable outcomes: 12/12")
  const results = stdout
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line))
  expect(results).toHaveLength(6)
  // The mesh in front.jpg has a bideltoid breadth of 48.64 cm.
  expect(Math.abs(results[0].rawShoulderBreadthCm - 0.856 * 48.64)).toBeLessThan(2)
  expect(status).toBe(0)
})

test("labels need only a file name", () => {
  const { status, stdout } = runEvaluation(createDirectory([{ file: "front.jpg" }]))
  expect(JSON.parse(stdout)).toEqual({
    file: "front.jpg",
    frontOutcome: "pass",
    sideOutcome: "landmarksMissing",
    rawShoulderBreadthCm: expect.any(Number),
    shoulderBreadthCm: expect.any(Number),
    headWidthCm: expect.any(Number),
  })
  expect(status).toBe(0)
})

test.each([
  [
    "a missed target",
    { file: "no-person.jpg", expectedFrontOutcomes: ["pass"] },
    1,
    /0\/1 .*MISSED/,
  ],
  ["a missing image", { file: "missing.jpg" }, 1, /file=missing.jpg/],
  ["a label without a file name", { heightCm: 170 }, 2, /labels.json.*\[0\].file/s],
])("%s fails the command", (_, label, expectedStatus, expectedMessage) => {
  const { status, stderr } = runEvaluation(createDirectory([label]))
  expect(stderr).toMatch(expectedMessage)
  expect(status).toBe(expectedStatus)
})

// The true breadth is 42.8 cm. The height formula errs by 3.6 cm at 160 and by 1.15 cm at 170.
test.each([
  [43.6, 160, true],
  [44, 160, false],
  [43.6, 170, false],
])(
  "a raw breadth of %d cm at a height of %d cm meets the target: %s",
  (rawShoulderBreadthCm, heightCm, isMet) => {
    const image = {
      file: "body.jpg",
      framing: "fullBody",
      bideltoidBreadthCm: 50,
      shoulderBreadthCm: 42,
    }
    expect(summarizeEvaluation([{ ...image, rawShoulderBreadthCm, heightCm }])).toMatchObject([
      { isMet },
    ])
  },
)

test.each([{ file: "selfie.jpg" }, { file: "room.jpg", peopleCount: 0 }])(
  "one passing $file misses the target",
  (label) => {
    expect(summarizeEvaluation([{ ...label, sideOutcome: "pass" }])).toMatchObject([
      { isMet: false },
    ])
  },
)
