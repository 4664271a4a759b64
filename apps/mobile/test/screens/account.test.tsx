import { act, fireEvent, screen } from "@testing-library/react-native"

import { createApiClient } from "@/services/api/apiClient"

import { createCredentials } from "../support/accountData"
import { launchApp, pressControl } from "../support/appDriver"
import { createTestServices } from "../support/createTestServices"

/** The asynchronous `act` also covers the session read that the screen starts on mount. */
const openAccount = () =>
  act(async () => fireEvent.press(screen.getByRole("button", { name: "Account" })))

test("sign-up shows the recovery code, failures are reported, and a 401 returns to sign-in", async () => {
  const { account, fileSharing } = await launchApp()
  const { email, password } = createCredentials()
  await openAccount()
  await pressControl("Create an account")
  fireEvent.changeText(screen.getByLabelText("Email"), email)
  fireEvent.changeText(screen.getByLabelText("Password"), password)
  await pressControl("Create account")

  account.copyText.mockResolvedValueOnce(false)
  await pressControl("Copy code")
  await screen.findByText(/couldn’t be copied/)
  expect(screen.getByText(account.copyText.mock.lastCall[0])).toBeOnTheScreen()
  await pressControl("I saved my code")

  fileSharing.shareJsonFile.mockRejectedValueOnce(new Error("Storage is full"))
  await pressControl(/^Export my data/)
  await screen.findByText(/couldn’t be shared/)

  account.backend.fault = "unauthorized"
  await pressControl("Cloud results")
  expect(await screen.findByText("You were signed out")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen()
})

test("without a server address, Account and Help show their connection messages", async () => {
  const services = createTestServices()
  services.account.api = createApiClient(null)
  await launchApp(services)
  await openAccount()
  expect(await screen.findByText("Sign-in needs a connection")).toBeOnTheScreen()
  await pressControl("Go back")
  await pressControl("Settings")
  await pressControl("Help")
  expect(await screen.findByText("Help needs a connection")).toBeOnTheScreen()
})
