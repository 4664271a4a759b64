import { getAnalysisSize } from "@loftline/photo-engine"

import type { DecodedPhoto } from "@/services/photo/photoServices"

export async function decodeBrowserPhoto(uri: string): Promise<DecodedPhoto> {
  const image = Object.assign(new Image(), { src: uri })
  await image.decode()
  const { width, height } = getAnalysisSize(image)
  const canvas = Object.assign(document.createElement("canvas"), { width, height })
  const context = canvas.getContext("2d", { willReadFrequently: true })
  if (!context) throw new Error(`No 2d context for a canvas of width=${width}, height=${height}`)
  context.fillStyle = "white"
  context.fillRect(0, 0, width, height)
  context.imageSmoothingQuality = "high"
  context.drawImage(image, 0, 0, width, height)
  const { buffer } = context.getImageData(0, 0, width, height).data
  return {
    pixels: { buffer, width, height, channelOrder: "RGBA" },
    preview: { uri: canvas.toDataURL("image/jpeg") },
  }
}
