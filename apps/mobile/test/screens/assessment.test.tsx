import { fireEvent, screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"

import { completeAssessment, launchApp, openMeasurements, pressControl } from "../support/appDriver"

test("an assessment ends on a spoken range and ten ranked pillows", async () => {
  await launchApp()
  await completeAssessment()
  expect(screen.getByLabelText("Side sleeping: 10.5 to 13.5 centimeters")).toBeOnTheScreen()
  expect(screen.getAllByTestId("match-row")).toHaveLength(10)
})

test("a validation error is announced", async () => {
  await launchApp()
  await openMeasurements()
  await pressControl("Next")
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Enter your height, from 120 cm to 220 cm.",
  )
})

test("an abandoned invalid edit leaves no valid prefix in the assessment", async () => {
  await launchApp()
  await completeAssessment()
  await pressControl(/^Edit measurements/)
  for (const text of ["3", "30", "300"])
    fireEvent.changeText(screen.getByLabelText("Weight (optional), kilograms"), text)
  await pressControl("Go back")
  expect(await screen.findByLabelText("Edit measurements. 175 cm")).toBeOnTheScreen()
})
