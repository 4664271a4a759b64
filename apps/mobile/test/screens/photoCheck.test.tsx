import { createSampleAnalysis } from "@loftline/photo-engine/dev/sampleAnalysis"
import { act, fireEvent, screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"

import { launchApp, openMeasurements, pressControl } from "../support/appDriver"

async function openPhotoCheck() {
  const { photo } = await launchApp()
  await openMeasurements()
  fireEvent.changeText(screen.getByLabelText("Height, centimeters"), "175")
  await pressControl(/^Photo check/)
  return photo
}

async function submitPassingPair() {
  await pressControl("Take photo. Front photo")
  await screen.findByText("Photo passed")
  await pressControl("Choose from gallery. Side photo")
  await screen.findByText("From your photos")
}

/** Makes the next call of `mock` wait, and returns the function that resolves it. */
function deferNextCall(mock) {
  let resolveCall
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)))
  return (value) => act(async () => resolveCall(value))
}

test("the height is required before the photo check opens", async () => {
  await launchApp()
  await openMeasurements()
  await pressControl(/^Photo check/)
  expect(screen.getByText(/^Enter your height/)).toBeOnTheScreen()
  expect(screen.queryByText("Continue without photos")).toBeNull()
})

test("accepted estimates appear on Measurements until they are removed", async () => {
  const photo = await openPhotoCheck()
  await submitPassingPair()
  expect(screen.getByLabelText("Side sleeping: 11.5 to 14.5 centimeters")).toBeOnTheScreen()
  expect(screen.getByText("Without photos: 10.5–13.5 cm")).toBeOnTheScreen()
  expect(photo.temporaryCopies.size).toBe(0)
  await pressControl("Accept estimates")
  await screen.findByRole("button", { name: "Calculate" })
  await pressControl("Go back")
  expect(await screen.findByLabelText("Shoulder breadth. 44.5 cm. Estimate")).toBeOnTheScreen()
  await pressControl("Remove photo estimates")
  expect(screen.queryByText("Shoulder breadth")).toBeNull()
})

test("discarding removes both photos and the estimates", async () => {
  await openPhotoCheck()
  await submitPassingPair()
  await pressControl("Discard estimates")
  expect(screen.getAllByText("Take photo")).toHaveLength(2)
  expect(screen.queryByText("Accept estimates")).toBeNull()
})

test.each([
  ["Keep my earlier estimates", 1],
  ["Continue without photos", 0],
])("after an accepted pair, %j leaves %d shoulder estimates", async (label, expectedCount) => {
  await openPhotoCheck()
  await submitPassingPair()
  for (const name of ["Accept estimates", "Go back", /^Photo check/, label, "Go back"])
    await pressControl(name)
  expect(screen.queryAllByText("Shoulder breadth")).toHaveLength(expectedCount)
})

test("a result that arrives after a retake is ignored", async () => {
  const photo = await openPhotoCheck()
  const resolveFirstAnalysis = deferNextCall(photo.analyzer.analyze)
  await pressControl("Take photo. Front photo")
  await screen.findByRole("progressbar", { name: "Getting ready…" })
  await pressControl("Retake. Front photo")
  await screen.findByText("Photo passed")
  await resolveFirstAnalysis({ ...createSampleAnalysis("front"), peopleCount: 2 })
  expect(screen.queryByText("More than one person")).toBeNull()
  expect(photo.temporaryCopies.size).toBe(0)
})

test("leaving aborts the analysis and deletes a photo that is picked afterwards", async () => {
  const photo = await openPhotoCheck()
  deferNextCall(photo.analyzer.analyze)
  await pressControl("Take photo. Front photo")
  await screen.findByRole("progressbar", { name: "Getting ready…" })
  const lateUri = await photo.pickPhoto()
  const resolvePicker = deferNextCall(photo.pickPhoto)
  await pressControl("Choose from gallery. Side photo")
  await pressControl("Continue without photos")
  await resolvePicker(lateUri)
  expect(photo.analyzer.analyze.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true])
  expect(photo.temporaryCopies.size).toBe(0)
})

test("each failure is announced and leaves no temporary copy", async () => {
  const photo = await openPhotoCheck()
  for (const [mock, expectedMessage] of [
    [photo.pickPhoto, /The gallery couldn’t provide that photo/],
    [photo.decodePhoto, /This file can’t be opened as a photo/],
    [photo.analyzer.analyze, /The photo check couldn’t run/],
  ]) {
    mock.mockRejectedValueOnce(new Error("failed"))
    await pressControl("Choose from gallery. Front photo")
    await screen.findByText(expectedMessage)
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(expectedMessage),
    )
    expect(photo.temporaryCopies.size).toBe(0)
  }
})

test("a cancelled picker or a refused camera keeps the previous photo", async () => {
  const photo = await openPhotoCheck()
  await pressControl("Take photo. Front photo")
  await screen.findByText("Photo passed")
  photo.pickPhoto.mockResolvedValueOnce(null)
  await pressControl("Retake. Front photo")
  await screen.findByText("No photo was selected.")
  photo.requestCameraAccess.mockResolvedValueOnce(false)
  await pressControl("Retake. Front photo")
  await screen.findByText(/^Camera access is off/)
  expect(photo.pickPhoto).toHaveBeenCalledTimes(2)
  expect(screen.getByText("Photo passed")).toBeOnTheScreen()
})
