import sharp from "sharp"

import { MAX_IMAGE_SIDE, type PixelImage } from "../src"

/** Decodes as the app's adapters do: upright, opaque and at most MAX_IMAGE_SIDE on a side. */
export async function decodeImage(source: string | Uint8Array): Promise<PixelImage> {
  const { data, info } = await sharp(source, { failOn: "error" })
    .autoOrient()
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toColorspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  const { buffer } = new Uint8Array(data)
  return { buffer, width: info.width, height: info.height, channelOrder: "RGBA" }
}
