import path from "node:path"

import sharp from "sharp"
import { expect, test, vi } from "vitest"

import { decodeImage } from "../scripts/decodeImage"
import { evaluateImage } from "../scripts/evaluation/evaluateImage"
import { IMAGE_VARIANTS } from "../scripts/evaluation/imageVariants"
import { loadModelInNode } from "../scripts/nodeRuntime"
import { createPhotoAnalyzer } from "../src"
import { loadModels } from "../src/models"
import { findPeople } from "../src/people"

vi.setConfig({ testTimeout: 60_000 })

const getFixturePath = (name) => path.join(import.meta.dirname, "fixtures", `${name}.jpg`)
const analyzer = createPhotoAnalyzer(loadModelInNode)
const runModel = await loadModels(loadModelInNode)
const frontImage = await decodeImage(getFixturePath("front"))
const [{ pose }] = await findPeople({ image: frontImage, runModel })

test.each(IMAGE_VARIANTS)(
  "a $name copy of a dark-skinned body has outcome $expectedOutcome",
  async ({ createCopy, expectedOutcome }) => {
    const image = await decodeImage(await createCopy(frontImage, pose))
    expect((await evaluateImage(analyzer, image, 167)).frontOutcome).toBe(expectedOutcome)
  },
)

test("a distant bystander is counted", async () => {
  const input = await sharp(getFixturePath("front"))
    .extract({ left: 340, top: 340, width: 280, height: 740 })
    .resize(170)
    .toBuffer()
  const composite = sharp(getFixturePath("upper-body")).composite([{ input, left: 60, top: 520 }])
  const image = await decodeImage(await composite.toBuffer())
  expect(await findPeople({ image, runModel })).toHaveLength(2)
})
