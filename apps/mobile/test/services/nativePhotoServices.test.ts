import { File, Paths } from "expo-file-system"
import { ImageManipulator } from "expo-image-manipulator"
import { loadTensorflowModel } from "react-native-fast-tflite"
import { Images } from "react-native-nitro-image"

import { createNativePhotoServices } from "@/services/photo/createNativePhotoServices"
import { loadNativeModel } from "@/services/photo/loadNativeModel"

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: "png" },
}))
jest.mock("react-native-fast-tflite", () => ({ loadTensorflowModel: jest.fn() }))
jest.mock("react-native-nitro-image", () => ({
  Images: { loadFromFileAsync: jest.fn(), createBlankImageAsync: jest.fn() },
}))
jest.mock("@/services/photo/modelAssets", () => ({
  getModelUrl: async (modelName) => `file:///${modelName}.tflite`,
}))

function createFile(...pathSegments) {
  const file = new File(...pathSegments)
  file.create({ intermediates: true, overwrite: true })
  return file
}

/** Mocks the decoding of a 48 MP photo. */
function mockImageLibraries(pixelFormat) {
  const size = { width: 960, height: 1280 }
  const resizedFile = createFile(Paths.cache, "ImageManipulator", "resized.png")
  const original = { width: 6000, height: 8000, release: jest.fn() }
  const context = {
    renderAsync: jest
      .fn()
      .mockResolvedValueOnce(original)
      .mockResolvedValueOnce({ saveAsync: async () => resizedFile }),
    resize: jest.fn(() => context),
    release: jest.fn(),
  }
  ImageManipulator.manipulate.mockReturnValue(context)
  Images.loadFromFileAsync.mockResolvedValue(size)
  Images.createBlankImageAsync.mockResolvedValue({
    renderIntoAsync: async () => ({ toRawPixelDataAsync: async () => ({ ...size, pixelFormat }) }),
  })
  return { context, original, resizedFile }
}

test("launch deletes leftover copies, keeps other cache files and loads no model", () => {
  const files = ["ImagePicker", "ImageManipulator", "Other"].map((directoryName) =>
    createFile(Paths.cache, directoryName, "photo.jpg"),
  )
  createNativePhotoServices()
  expect(files.map((file) => file.exists)).toEqual([false, false, true])
  expect(loadTensorflowModel).not.toHaveBeenCalled()
})

test("a file outside the cache is never deleted", () => {
  const { deleteTemporaryCopy } = createNativePhotoServices()
  const files = [
    createFile(Paths.cache, "ImagePicker", "copy.jpg"),
    createFile(Paths.document, "original.jpg"),
  ]
  for (const { uri } of [...files, ...files]) deleteTemporaryCopy(uri)
  expect(files.map((file) => file.exists)).toEqual([false, true])
})

test("decoding shrinks the photo, frees the original and deletes its own file", async () => {
  const { decodePhoto } = createNativePhotoServices()
  const { context, original, resizedFile } = mockImageLibraries("BGRX")
  const { pixels } = await decodePhoto("file:///photo.heic")
  expect(context.resize).toHaveBeenCalledWith({ width: 960, height: 1280 })
  expect(pixels.channelOrder).toBe("BGRA")
  expect(original.release).toHaveBeenCalled()
  expect(resizedFile.exists).toBe(false)
})

test("an unsupported pixel format rejects and still deletes the file", async () => {
  const { decodePhoto } = createNativePhotoServices()
  const { resizedFile } = mockImageLibraries("RGB")
  await expect(decodePhoto("file:///photo.jpg")).rejects.toThrow("pixelFormat=RGB")
  expect(resizedFile.exists).toBe(false)
})

test("model outputs survive the runtime's reuse of its buffers", async () => {
  const sharedOutput = new Float32Array(1)
  loadTensorflowModel.mockResolvedValue({
    run: async ([input]) => [sharedOutput.fill(new Float32Array(input)[0]).buffer],
  })
  const runInference = await loadNativeModel("poseDetector")
  const [firstOutput] = await runInference(Float32Array.of(1))
  await runInference(Float32Array.of(2))
  expect([...firstOutput]).toEqual([1])
  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: "file:///poseDetector.tflite" }, [])
})
