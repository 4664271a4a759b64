import fc from "fast-check"
import { expect, test } from "vitest"

import { createImage } from "./builders"
import { getLetterboxRegion, mapToImage, mapToRegion } from "../src/geometry"
import { readLumas, sampleLuma, sampleTensor } from "../src/sampling"

const CENTER_REGION = { center: { x: 8, y: 8 }, size: 2, rotation: 0 }

test.each(["RGBA", "BGRA", "ARGB", "ABGR"])("%s pixels are read as RGB", (channelOrder) => {
  const image = createImage(16, 16, () => [255, 51, 0], channelOrder)
  const tensor = sampleTensor(image, CENTER_REGION, { size: 1, minimum: -1 })
  expect([...tensor]).toEqual([1, expect.closeTo(-0.6), -1])
  expect(
    readLumas(image, [
      { x: 3, y: 3 },
      { x: 16, y: 3 },
    ]),
  ).toEqual([expect.closeTo(106.18)])
})

test("a sample between pixels is interpolated on both axes", () => {
  const image = createImage(16, 16, (x, y) => [16 * x, 16 * y, 0])
  const region = { center: { x: 4.75, y: 9 }, size: 1, rotation: 0 }
  const tensor = sampleTensor(image, region, { size: 1, minimum: 0 })
  expect([...tensor].map((value) => Math.round(255 * value))).toEqual([68, 136, 0])
})

test("a region turned by 90 degrees has the image's right at its top", () => {
  const image = createImage(16, 16, (x) => Array(3).fill(x < 8 ? 0 : 255))
  const lumas = sampleLuma(image, { ...CENTER_REGION, size: 4, rotation: Math.PI / 2 }, 2)
  expect([...lumas]).toEqual([255, 255, 0, 0])
})

test("letterbox padding is black", () => {
  const image = createImage(32, 16, () => [255, 255, 255])
  const lumas = sampleLuma(image, getLetterboxRegion(image), 4)
  expect([0, 4, 8, 12].map((index) => lumas[index])).toEqual([0, 255, 255, 0])
})

test("any region maps back to itself and samples only valid values", () => {
  const image = createImage(16, 12, (x, y) => [255, 16 * x, 20 * y])
  const createNumber = (min, max) => fc.double({ min, max, noNaN: true })
  const pointArbitrary = fc.record({ x: createNumber(-20, 40), y: createNumber(-20, 40) })
  const regionArbitrary = fc.record({
    center: pointArbitrary,
    size: createNumber(1, 200),
    rotation: createNumber(-7, 7),
  })
  fc.assert(
    fc.property(regionArbitrary, pointArbitrary, (region, point) => {
      expect(mapToImage(region, mapToRegion(region, point))).toEqual({
        x: expect.closeTo(point.x),
        y: expect.closeTo(point.y),
      })
      const tensor = sampleTensor(image, region, { size: 8, minimum: -1 })
      expect(tensor.every((value) => Math.abs(value) <= 1)).toBe(true)
    }),
    { seed: 1 },
  )
})
