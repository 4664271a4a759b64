import { fireEvent, screen } from "@testing-library/react-native"
import { AccessibilityInfo, Dimensions } from "react-native"

import { completeAssessment, launchApp, pressControl } from "../support/appDriver"

test("the summary goes to the share sheet, and a pillow verdict is announced", async () => {
  const { shareText } = await launchApp()
  await completeAssessment()
  await pressControl(/^Share a summary/)
  expect(shareText).toHaveBeenCalledWith(expect.stringContaining("Side (primary): 10.5–13.5 cm"))

  await pressControl(/^Check my pillow/)
  fireEvent.changeText(screen.getByLabelText("Measured height, centimeters"), "15")
  await pressControl("Check height")
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Too high: remove about: 3 centimeters",
  )
})

test("with large text, a comparison stacks its values under their letters", async () => {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 2 } })
  await launchApp()
  await completeAssessment()
  await pressControl(/^Compare pillows/)
  for (const index of [0, 1]) fireEvent.press(screen.getAllByRole("checkbox")[index])
  await pressControl("Compare (2 of 3)")
  expect(screen.getByText("B. Inside your side range")).toBeOnTheScreen()
})
