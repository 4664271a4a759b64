import { MASK_SIZE } from "../src/silhouette"

export function createImage(width, height, getRgb, channelOrder = "RGBA") {
  const bytes = new Uint8Array(4 * width * height).map((_, index) => {
    const pixelIndex = index >> 2
    const rgba = [...getRgb(pixelIndex % width, Math.floor(pixelIndex / width)), 255]
    return rgba["RGBA".indexOf(channelOrder[index % 4])]
  })
  return { buffer: bytes.buffer, width, height, channelOrder }
}

/** A rectangular person in a 1280-pixel square. Each logit is the distance inside the outline. */
export function createSilhouette({ left, right, top, bottom }) {
  const cellSize = 1280 / MASK_SIZE
  const logits = new Float32Array(MASK_SIZE ** 2).map((_, index) => {
    const x = ((index % MASK_SIZE) + 0.5) * cellSize
    const y = (Math.floor(index / MASK_SIZE) + 0.5) * cellSize
    return Math.min(x - left, right - x, y - top, bottom - y)
  })
  return { logits, region: { center: { x: 640, y: 640 }, size: 1280, rotation: 0 } }
}
