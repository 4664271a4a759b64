import { act, fireEvent, screen } from "@testing-library/react-native"
import { BackHandler, NativeModules, Platform } from "react-native"

import { completeAssessment, launchApp, openMeasurements, pressControl } from "../support/appDriver"
import { createMemoryStorage } from "../support/createMemoryStorage"
import { createTestServices } from "../support/createTestServices"
import { buildFit, buildFollowUp, encodeEntries } from "../support/recordBuilders"

function createServicesWithFit() {
  const fit = buildFit(1)
  const entries = encodeEntries([fit], [buildFollowUp(fit, 1, { date: "2024-03-10" })])
  return createTestServices({ storage: createMemoryStorage(entries) })
}

async function openStoredFollowUp() {
  const services = await launchApp(createServicesWithFit())
  fireEvent.press(screen.getByTestId("recent-fit"))
  fireEvent.press(await screen.findByTestId("follow-up-card"))
  return services
}

const getNoteField = () => screen.getByLabelText("Note (optional)")

test("a failed save shows no success and can be retried, and the fit then survives a restart", async () => {
  const services = await launchApp()
  expect(services.fileSharing.deleteSharedFiles).toHaveBeenCalled()
  await completeAssessment()
  services.storage.failOperation("write")
  await pressControl("Save fit")
  await screen.findByText(/^Couldn’t save/)
  expect(screen.queryByText("Fit saved on this phone")).toBeNull()
  expect(screen.getAllByTestId("match-row")).toHaveLength(10)

  services.storage.failOperation()
  await pressControl("Save fit")
  await screen.findByText("Fit saved on this phone")
  screen.unmount()
  await launchApp(services)
  fireEvent.press(screen.getByTestId("recent-fit"))
  expect(await screen.findByLabelText("Side sleeping: 10.5 to 13.5 centimeters")).toBeOnTheScreen()
})

test("the draft survives a killed process, and the profile is offered but not prefilled", async () => {
  const getHeightField = () => screen.getByLabelText("Height, centimeters")
  const services = await launchApp()
  await openMeasurements()
  fireEvent.changeText(getHeightField(), "182")
  await pressControl("Next")
  await screen.findByText("Calculate")
  screen.unmount()

  await launchApp(services)
  await pressControl(/^Resume assessment/)
  expect(getHeightField()).toHaveDisplayValue("182")
  screen.unmount()

  await launchApp(services)
  await pressControl("New assessment")
  await pressControl("Discard and start")
  await pressControl("Go back")
  await openMeasurements()
  expect(getHeightField()).toHaveDisplayValue("")
  await pressControl("Use my last measurements")
  expect(getHeightField()).toHaveDisplayValue("182")
})

test("a failed autosave is reported", async () => {
  const { storage } = await launchApp()
  storage.failOperation("write")
  await openMeasurements()
  expect(await screen.findByText(/^Your latest changes couldn’t be stored/)).toBeOnTheScreen()
})

test.each([
  ["never ends", "Opening your saved data", () => new Promise(() => undefined)],
  ["rejects", "Couldn’t open your saved data", () => Promise.reject(new Error("Injected failure"))],
])(
  "a launch read that %s leaves the splash screen, and Retry finds the data",
  async (_name, expectedTitle, beforeStep) => {
    const services = createServicesWithFit()
    services.storage.beforeStep = beforeStep
    await launchApp(services)
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
    services.storage.failOperation()
    await pressControl("Retry")
    expect(await screen.findByTestId("recent-fit")).toBeOnTheScreen()
  },
)

test("the system's back action asks before discarding a follow-up that failed to save", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener")
  function pressSystemBack() {
    if (Platform.OS === "android") act(() => void addBackListener.mock.lastCall[1]())
    else fireEvent(getNoteField(), "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } })
  }
  const { storage } = await openStoredFollowUp()
  fireEvent.changeText(getNoteField(), "Too high")
  storage.failOperation("write")
  await pressControl("Save follow-up")
  await screen.findByText(/^Couldn’t save/)

  pressSystemBack()
  await pressControl("Keep editing")
  expect(getNoteField()).toHaveDisplayValue("Too high")
  pressSystemBack()
  await pressControl("Discard")
  expect(await screen.findByTestId("follow-up-card")).not.toHaveTextContent(/Too high/)
})

if (Platform.OS === "android") {
  test("Cancel keeps the date, and typing a note does not reopen the date dialog", async () => {
    let closeDialog
    const openDialog = NativeModules.RNCDatePicker.open
    openDialog.mockImplementation(() => new Promise((resolve) => (closeDialog = resolve)))
    await openStoredFollowUp()
    await pressControl("Date: Mar 10, 2024")
    fireEvent.changeText(getNoteField(), "While open")
    await act(async () => closeDialog({ action: "dismissedAction" }))
    fireEvent.changeText(getNoteField(), "After Cancel")
    expect(openDialog).toHaveBeenCalledTimes(1)

    await pressControl("Date: Mar 10, 2024")
    expect(openDialog).toHaveBeenCalledTimes(2)
    const timestamp = new Date(2024, 2, 8, 23, 45).getTime()
    await act(async () => closeDialog({ action: "dateSetAction", timestamp }))
    expect(screen.getByLabelText("Date: Mar 8, 2024")).toBeOnTheScreen()
  })
} else {
  test("the inline calendar sets the local date", async () => {
    await openStoredFollowUp()
    await pressControl("Date: Mar 10, 2024")
    const nativeEvent = { timestamp: new Date(2024, 2, 8, 0, 15).getTime() }
    fireEvent(screen.getByLabelText("Choose a date"), "change", { nativeEvent })
    expect(screen.getByLabelText("Date: Mar 8, 2024")).toBeOnTheScreen()
  })
}
