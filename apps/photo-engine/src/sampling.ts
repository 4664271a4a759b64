import { mapToImage, type Point, type Region, type Size } from "./geometry"

/** Byte order in memory. The alpha byte is ignored, so a decoder flattens transparency first. */
export type ChannelOrder = "RGBA" | "BGRA" | "ARGB" | "ABGR"

/** Upright pixels in unpadded rows, four bytes each. */
export interface PixelImage extends Size {
  buffer: ArrayBufferLike
  channelOrder: ChannelOrder
}

/** Selects bytes 0 and 2, so that one multiplication interpolates two channels. */
const LANE_MASK = 0x00ff00ff

/** Bit offsets in a little-endian 32-bit pixel, the byte order of every supported CPU. */
function getChannelShifts(channelOrder: ChannelOrder) {
  return {
    redShift: 8 * channelOrder.indexOf("R"),
    greenShift: 8 * channelOrder.indexOf("G"),
    blueShift: 8 * channelOrder.indexOf("B"),
  }
}

/**
 * Resamples `region` to a `size` x `size` RGB tensor with values from `minimum` to 1. Samples
 * outside the image are black. The loop makes no calls, because Hermes interprets it.
 */
export function sampleTensor(
  { buffer, width, height, channelOrder }: PixelImage,
  region: Region,
  { size, minimum }: { size: number; minimum: number },
): Float32Array<ArrayBuffer> {
  const pixels = new Int32Array(buffer, 0, width * height)
  const tensor = new Float32Array(size * size * 3).fill(minimum)
  const levels = Float32Array.from(
    { length: 256 },
    (_, byte) => minimum + ((1 - minimum) * byte) / 255,
  )
  const { redShift, greenShift, blueShift } = getChannelShifts(channelOrder)
  const step = region.size / size
  const stepX = Math.cos(region.rotation) * step
  const stepY = Math.sin(region.rotation) * step
  // When shrinking, the four bilinear taps spread over the footprint, which limits aliasing.
  const tapSpacing = Math.max(1, Math.round(step / 2))
  const tapOffset = (tapSpacing - 1) / 2
  const tapRowStride = tapSpacing * width
  const weightScale = 128 / tapSpacing
  const limitX = width - tapSpacing
  const limitY = height - tapSpacing
  const origin = mapToImage(region, { x: 0.5 / size, y: 0.5 / size })

  for (let row = 0; row < size; row++) {
    let x = origin.x - 0.5 - tapOffset - row * stepY
    let y = origin.y - 0.5 - tapOffset + row * stepX
    const rowEnd = (row + 1) * size * 3
    for (let index = row * size * 3; index < rowEnd; index += 3, x += stepX, y += stepY) {
      if (!(x >= 0 && y >= 0 && x < limitX && y < limitY)) continue
      const left = x | 0
      const top = y | 0
      const rightWeight = ((x - left + tapOffset) * weightScale) | 0
      const leftWeight = 128 - rightWeight
      const bottomWeight = ((y - top + tapOffset) * weightScale) | 0
      const bottomRightWeight = (rightWeight * bottomWeight) >> 7
      const bottomLeftWeight = bottomWeight - bottomRightWeight
      const topRightWeight = rightWeight - bottomRightWeight
      const topLeftWeight = leftWeight - bottomLeftWeight
      const offset = top * width + left
      const topLeft = pixels[offset]!
      const topRight = pixels[offset + tapSpacing]!
      const bottomLeft = pixels[offset + tapRowStride]!
      const bottomRight = pixels[offset + tapRowStride + tapSpacing]!
      const evenLanes =
        (topLeft & LANE_MASK) * topLeftWeight +
        (topRight & LANE_MASK) * topRightWeight +
        (bottomLeft & LANE_MASK) * bottomLeftWeight +
        (bottomRight & LANE_MASK) * bottomRightWeight
      const oddLanes =
        ((topLeft >> 8) & LANE_MASK) * topLeftWeight +
        ((topRight >> 8) & LANE_MASK) * topRightWeight +
        ((bottomLeft >> 8) & LANE_MASK) * bottomLeftWeight +
        ((bottomRight >> 8) & LANE_MASK) * bottomRightWeight
      const pixel = ((evenLanes >> 7) & LANE_MASK) | (((oddLanes >> 7) & LANE_MASK) << 8)
      tensor[index] = levels[(pixel >> redShift) & 255]!
      tensor[index + 1] = levels[(pixel >> greenShift) & 255]!
      tensor[index + 2] = levels[(pixel >> blueShift) & 255]!
    }
  }
  return tensor
}

/** ITU-R BT.601. */
function computeLuma(red: number, green: number, blue: number): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue
}

/** Resamples `region` to `size` x `size` luma values from 0 to 255. */
export function sampleLuma(image: PixelImage, region: Region, size: number): Float32Array {
  const rgb = sampleTensor(image, region, { size, minimum: 0 })
  return new Float32Array(size * size).map(
    (_, index) => 255 * computeLuma(rgb[3 * index]!, rgb[3 * index + 1]!, rgb[3 * index + 2]!),
  )
}

/** The luma of the pixel under each point, from 0 to 255. Points outside the image are dropped. */
export function readLumas(image: PixelImage, points: Point[]): number[] {
  const { buffer, width, height, channelOrder } = image
  const pixels = new Int32Array(buffer, 0, width * height)
  const { redShift, greenShift, blueShift } = getChannelShifts(channelOrder)
  return points
    .filter(({ x, y }) => x >= 0 && y >= 0 && x < width && y < height)
    .map(({ x, y }) => {
      const pixel = pixels[(y | 0) * width + (x | 0)]!
      return computeLuma(
        (pixel >> redShift) & 255,
        (pixel >> greenShift) & 255,
        (pixel >> blueShift) & 255,
      )
    })
}
