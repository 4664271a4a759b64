import { createFakePhotoAnalyzer } from "../../dev/photo/createFakePhotoAnalyzer"

/** `temporaryCopies` holds the URIs that were picked and not yet deleted. */
export function createTestPhotoServices() {
  const temporaryCopies = new Set()
  let pickCount = 0
  return {
    temporaryCopies,
    analyzer: { analyze: jest.fn(createFakePhotoAnalyzer().analyze) },
    isCameraDenied: jest.fn(async () => false),
    requestCameraAccess: jest.fn(async () => true),
    pickPhoto: jest.fn(async () => {
      const uri = `file:///cache/ImagePicker/${pickCount++}.jpg`
      temporaryCopies.add(uri)
      return uri
    }),
    decodePhoto: jest.fn(async () => ({
      pixels: { width: 960, height: 1280 },
      preview: { uri: "data:image/jpeg;base64," },
    })),
    deleteTemporaryCopy: (uri) => void temporaryCopies.delete(uri),
  }
}
