import { configure, fireEvent, render, screen } from "@testing-library/react-native"

import { App } from "@/App"

import { createTestServices } from "./createTestServices"

configure({ asyncUtilTimeout: 20_000 })

export async function launchApp(services = createTestServices()) {
  render(<App services={services} />)
  await screen.findByRole("heading", { name: "Loftline" })
  return services
}

export async function pressControl(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }))
}

export async function openMeasurements() {
  await pressControl("New assessment")
  for (let index = 0; index < 4; index++)
    fireEvent.press(screen.getAllByRole("radio", { name: "No" })[index])
  await pressControl("Next")
}

export async function completeAssessment() {
  await openMeasurements()
  fireEvent.changeText(screen.getByLabelText("Height, centimeters"), "175")
  await pressControl("Next")
  await pressControl("Side", "checkbox")
  await pressControl("Calculate")
  await screen.findByText("A starting point, not medical advice")
}
