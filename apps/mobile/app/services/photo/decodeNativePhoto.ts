import { type ChannelOrder, getAnalysisSize, type PixelImage } from "@loftline/photo-engine"
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator"
import { Images } from "react-native-nitro-image"

import type { DecodedPhoto } from "./photoServices"
import { deleteTemporaryCopy } from "./temporaryCopies"

const CHANNEL_ORDERS: ChannelOrder[] = ["RGBA", "BGRA", "ARGB", "ABGR"]
const WHITE = { r: 1, g: 1, b: 1, a: 1 }

/** expo-image-manipulator decodes HEIC and applies the EXIF orientation. */
async function renderResizedImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri)
  try {
    const original = await context.renderAsync()
    const size = getAnalysisSize(original)
    // A 48 MP bitmap holds 190 MB, too much to leave to the garbage collector.
    original.release()
    return await context.resize(size).renderAsync()
  } finally {
    context.release()
  }
}

async function readOpaquePixels(uri: string): Promise<PixelImage> {
  const image = await Images.loadFromFileAsync(uri)
  // With enableAlpha=false, Android would create a 16-bit bitmap.
  const backdrop = await Images.createBlankImageAsync(image.width, image.height, true, WHITE)
  const opaqueImage = await backdrop.renderIntoAsync(image, 0, 0, image.width, image.height)
  const { buffer, width, height, pixelFormat } = await opaqueImage.toRawPixelDataAsync()
  const channelOrder = CHANNEL_ORDERS.find((order) => order === pixelFormat.replace("X", "A"))
  if (!channelOrder) throw new Error(`pixelFormat=${pixelFormat} is not a 32-bit format`)
  return { buffer, width, height, channelOrder }
}

export async function decodeNativePhoto(uri: string): Promise<DecodedPhoto> {
  const preview = await renderResizedImage(uri)
  // The manipulator exposes no pixels, so a lossless file carries them to the library that does.
  const resizedFile = await preview.saveAsync({ format: SaveFormat.PNG })
  try {
    return { pixels: await readOpaquePixels(resizedFile.uri), preview }
  } finally {
    deleteTemporaryCopy(resizedFile.uri)
  }
}
