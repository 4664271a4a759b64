import sharp from "sharp"

import type { PhotoOutcome, PixelImage } from "../../src"
import type { Pose } from "../../src/pose"
import { getMaskLogit } from "../../src/silhouette"
import { applySigmoid } from "../../src/statistics"
import { decodeImage } from "../decodeImage"

export interface ImageVariant {
  name: string
  /** The outcome that the copy of a passing photo should get. */
  expectedOutcome: PhotoOutcome
  /** The rate is reported, but does not fail the command. */
  isInformational?: boolean
  /** Returns a JPEG file. `pose` locates the subject in `image`. */
  createCopy(image: PixelImage, pose: Pose): Promise<Uint8Array>
}

function openImage({ buffer, width, height }: PixelImage, quality = 88) {
  return sharp(new Uint8Array(buffer), { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .jpeg({ quality })
}

/** Multiplies the encoded sRGB values; a gain of 0.35 is about a tenth of the light. */
function applyGain(image: PixelImage, getGain: (x: number, y: number) => number) {
  const bytes = new Uint8ClampedArray(image.buffer.slice(0))
  for (let index = 0; index < image.width * image.height; index++) {
    const gain = getGain(index % image.width, Math.floor(index / image.width))
    for (let channel = 0; channel < 3; channel++) bytes[4 * index + channel]! *= gain
  }
  return openImage({ ...image, buffer: bytes.buffer }).toBuffer()
}

const getLongSide = ({ width, height }: PixelImage) => Math.max(width, height)

const defocusImage = (image: PixelImage) =>
  openImage(image)
    .blur(getLongSide(image) / 320)
    .toBuffer()

export const IMAGE_VARIANTS: ImageVariant[] = [
  {
    name: "mirrored",
    expectedOutcome: "pass",
    createCopy: (image) => openImage(image).flop().toBuffer(),
  },
  {
    name: "rescaled",
    expectedOutcome: "pass",
    createCopy: (image) =>
      openImage(image)
        .resize(Math.round(0.6 * image.width))
        .toBuffer(),
  },
  {
    name: "recompressed",
    expectedOutcome: "pass",
    createCopy: (image) => openImage(image, 40).toBuffer(),
  },
  {
    name: "defocused",
    expectedOutcome: "blurry",
    createCopy: defocusImage,
  },
  {
    name: "defocused-noisy",
    isInformational: true,
    expectedOutcome: "blurry",
    async createCopy(image) {
      // A Lehmer generator gives the same grain, up to 4% of each value, on every run.
      let state = 1
      return applyGain(await decodeImage(await defocusImage(image)), () => {
        state = (state * 48271) % 0x7fffffff
        return 0.96 + (0.08 * state) / 0x7fffffff
      })
    },
  },
  {
    name: "motion-blurred",
    expectedOutcome: "blurry",
    createCopy(image) {
      const width = 2 * Math.round(getLongSide(image) / 160) + 1
      const kernel = [0, 1, 0].flatMap((weight) => Array<number>(width).fill(weight))
      return openImage(image).convolve({ width, height: 3, kernel }).toBuffer()
    },
  },
  {
    name: "darkened",
    expectedOutcome: "darkOrUneven",
    createCopy: (image) => applyGain(image, () => 0.25),
  },
  {
    name: "backlit",
    isInformational: true,
    expectedOutcome: "darkOrUneven",
    createCopy: (image, { silhouette }) =>
      applyGain(image, (x, y) => 1.4 - 1.1 * applySigmoid(getMaskLogit(silhouette, { x, y }))),
  },
  {
    name: "half-shadowed",
    isInformational: true,
    expectedOutcome: "darkOrUneven",
    createCopy: (image, { landmarks }) =>
      applyGain(
        image,
        (x) => 0.35 + 0.65 * applySigmoid((x - landmarks.nose.x) / (image.width / 100)),
      ),
  },
]
