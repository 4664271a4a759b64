import { expect, test } from "vitest"

import { createImage } from "./builders"
import { getLetterboxRegion } from "../src/geometry"
import { blankSpan, detectFacesBeside } from "../src/surroundings"

const span = { left: 96, right: 192 }

test("blanking covers the subject's columns of a letterboxed input in every row", () => {
  const input = new Float32Array(3 * 224 * 224)
  blankSpan(input, getLetterboxRegion({ width: 288, height: 448 }), span)
  const lastRow = input.subarray(-3 * 224)
  expect([lastRow.indexOf(-1) / 3, (lastRow.lastIndexOf(-1) + 1) / 3]).toEqual([88, 136])
  expect(input.filter((value) => value === -1)).toHaveLength(3 * 48 * 224)
})

test.each([42, 250])("a face at x=%d is located through the spliced tile", async (faceX) => {
  const image = createImage(288, 448, (x, y) =>
    Array(3).fill(Math.hypot(x - faceX, y - 102) < 2 ? 255 : 0),
  )
  // Reports a face in the cell of the first white pixel.
  async function runModel(_, input) {
    const pixelIndex = input.indexOf(1) / 3
    const logits = new Float32Array(2304).fill(-9)
    logits[48 * Math.floor(pixelIndex / 192 / 4) + Math.floor((pixelIndex % 192) / 4)] = 9
    return [logits, new Float32Array(2304 * 16)]
  }
  const faces = await detectFacesBeside({ image, runModel }, { center: { x: 144, y: 60 } }, span)
  expect(faces.map(({ center }) => center)).toEqual([
    { x: expect.closeTo(faceX), y: expect.closeTo(102) },
  ])
})
