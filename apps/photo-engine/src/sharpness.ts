import { clampValue } from "@loftline/fit-engine"

import type { Box } from "./nonMaximumSuppression"
import { type PixelImage, sampleLuma } from "./sampling"

/** Larger faces are subsampled, so that blur is judged relative to the face. */
const MAX_PATCH_SIZE = 128
/** In patch pixels: longer than a sharp edge, shorter than a blurred one. */
const LONG_LAG = 4

/**
 * Compares luma differences at lags 1 and 4 in the worst of four directions: 1 for smooth gradients
 * and 8 for ideal edges, whatever the brightness and contrast. Summing fourth powers lets the
 * strongest edges outweigh sensor noise. A featureless patch gives 0.
 */
export function computeSharpness(lumas: Float32Array, size: number): number {
  const ratios = [1, size - 1, size, size + 1].map((stride) => {
    let shortSum = 0
    let longSum = 0
    for (let row = 0; row < size - LONG_LAG; row++) {
      const rowEnd = (row + 1) * size - LONG_LAG
      for (let index = row * size + LONG_LAG; index < rowEnd; index++) {
        const short = lumas[index + 2 * stride]! - lumas[index + stride]!
        const long = lumas[index + LONG_LAG * stride]! - lumas[index]!
        shortSum += short * short * short * short
        longSum += long * long * long * long
      }
    }
    return longSum > 0 ? LONG_LAG ** 2 * Math.sqrt(shortSum / longSum) : 0
  })
  return Math.min(...ratios)
}

export function measureSharpness(image: PixelImage, box: Box): number {
  const stride = Math.max(1, Math.round(box.size / MAX_PATCH_SIZE))
  const maximumSpan = Math.min(box.size, image.width - 2 * stride, image.height - 2 * stride)
  const patchSize = clampValue(Math.floor(maximumSpan / stride), 0, MAX_PATCH_SIZE)
  const size = patchSize * stride
  // The patch lies on the pixel grid, since interpolation blurs, and clear of the image's edge.
  const alignCenter = (coordinate: number, limit: number) =>
    clampValue(Math.round(coordinate - size / 2), stride, limit - stride - size) + size / 2
  const center = {
    x: alignCenter(box.center.x, image.width),
    y: alignCenter(box.center.y, image.height),
  }
  return computeSharpness(sampleLuma(image, { center, size, rotation: 0 }, patchSize), patchSize)
}

/** Measures the largest centred square. */
export function measureFrameSharpness(image: PixelImage): number {
  const { width, height } = image
  return measureSharpness(image, {
    center: { x: width / 2, y: height / 2 },
    size: Math.min(width, height),
  })
}
