import { setImmediate } from "node:timers/promises"

import { expect, test, vi } from "vitest"

import { createImage } from "./builders"
import { createPhotoAnalyzer, getAnalysisSize } from "../src"

const image = createImage(8, 8, () => [200, 200, 200])
const EMPTY_OUTPUTS = [2254, 2254 * 12, 2304, 2304 * 16].map((length) =>
  new Float32Array(length).fill(-9),
)

test("models load on first use, again after a failure, and then never again", async () => {
  const loadModel = vi.fn(async () => async () => EMPTY_OUTPUTS)
  const analyzer = createPhotoAnalyzer(loadModel.mockRejectedValueOnce(new Error("load failed")))
  await setImmediate()
  expect(loadModel).not.toHaveBeenCalled()
  await expect(analyzer.analyze(image)).rejects.toThrow("load failed")
  await analyzer.analyze(image)
  expect(await analyzer.analyze(image)).toMatchObject({
    confidence: 0,
    landmarks: null,
    peopleCount: 0,
  })
  expect(loadModel).toHaveBeenCalledTimes(1 + 4)
})

test("concurrent analyses never overlap their inferences", async () => {
  const events = []
  const analyzer = createPhotoAnalyzer(async () => async () => {
    events.push("(")
    await setImmediate()
    events.push(")")
    return EMPTY_OUTPUTS
  })
  await Promise.all([analyzer.analyze(image), analyzer.analyze(image)])
  expect(events.join("")).toMatch(/^(\(\))+$/)
})

test("an aborted analysis runs no further inference", async () => {
  const controller = new AbortController()
  const runInference = vi.fn(async () => EMPTY_OUTPUTS)
  const options = { signal: controller.signal, onProgress: () => controller.abort() }
  await expect(
    createPhotoAnalyzer(async () => runInference).analyze(image, options),
  ).rejects.toThrow("aborted")
  expect(runInference).toHaveBeenCalledOnce()
})

test("a mismatched pixel buffer or model output is rejected by name", async () => {
  const analyzer = createPhotoAnalyzer(async () => async () => [new Float32Array(3)])
  await expect(analyzer.analyze({ ...image, width: 9 })).rejects.toThrow("width=9")
  await expect(analyzer.analyze(image)).rejects.toThrow("No output tensor has length 2304")
})

test("a photo is shrunk but never enlarged", () => {
  expect(getAnalysisSize({ width: 8000, height: 6000 })).toEqual({ width: 1280, height: 960 })
  expect(getAnalysisSize({ width: 300, height: 400 })).toEqual({ width: 300, height: 400 })
})
