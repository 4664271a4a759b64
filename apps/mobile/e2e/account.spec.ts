import {
  AccountDriver,
  API_URL_PATTERN,
  CLOUD_RESULT_MODELS,
  createAccount,
} from "./support/AccountDriver"
import { test as appTest, expect } from "./support/fixtures"
import { pressDialogButton } from "./support/storedData"
import { TEST_LOGIN } from "../../server/dev/testLogin"
import { createCredentials } from "../test/support/accountData"

const test = appTest.extend({
  account: async ({ app }, provideFixture) => {
    const account = new AccountDriver(app)
    await account.openScreen()
    await provideFixture(account)
  },
})

test("the recovery code from sign-up is shown once and sets a new password", async ({
  app,
  account,
  context,
  page,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  const { email, password } = createCredentials()
  await app.pressButton("Create an account")
  await account.submitForm("signUp", { email, password: "password123" })
  await expect(page.getByRole("alert")).toContainText("too easy to guess")
  await account.submitForm("signUp", { password })
  await app.pressButton("Copy code")
  await expect(app.getText("Code copied")).toBeVisible()
  const recoveryCode = await page.evaluate(() => navigator.clipboard.readText())
  await expect(app.getText(recoveryCode)).toBeVisible()
  await app.pressButton("I saved my code")

  await app.launch()
  await account.openScreen()
  await expect(app.getText(email)).toBeVisible()
  await app.pressButton("Sign out")
  await app.pressButton("Forgot password")
  const newPassword = "amber lighthouse 73"
  await account.submitForm("recover", { email, recoveryCode, newPassword })
  await expect(app.getText(/^(\w{4}-){6}\w{4}$/)).not.toHaveText(recoveryCode)
  await app.pressButton("I saved my code")

  await app.pressButton("Sign out")
  await account.submitForm("signIn", { email, password })
  await expect(page.getByRole("alert")).toHaveText("That email and password don’t match.")
  await account.signIn({ email: ` ${email.toUpperCase()} `, password: newPassword })
})

test("each provider signs in, and cancelling shows no error", async ({ app, account, page }) => {
  const { email } = createCredentials()
  await account.submitProviderForm("Google", email, "Cancel")
  await expect(account.getButton("account.submit.signIn")).toBeEnabled()
  await expect(page.getByRole("alert")).toHaveCount(0)
  for (const provider of ["Apple", "Google", "Microsoft"]) {
    const providerEmail = `${provider.toLowerCase()}.${email}`
    await account.submitProviderForm(provider, providerEmail)
    await expect(app.getText(`Signed in with ${provider}`)).toBeVisible()
    await expect(app.getText(providerEmail)).toBeVisible()
    await app.pressButton("Sign out")
  }
})

test("the development login has cloud results, and can sign out offline", async ({
  app,
  account,
  context,
  page,
}) => {
  await account.signIn(TEST_LOGIN)
  await app.pressButton(/^Cloud results/)
  await expect(page.getByTestId("cloud-result")).toHaveCount(2)
  await app.goBack()
  await context.setOffline(true)
  await app.pressButton("Sign out")
  await expect(page.getByRole("alert")).toContainText("Sign-in needs a connection")
  await context.setOffline(false)
  await app.launch()
  await account.openScreen()
  await expect(account.getButton("account.submit.signIn")).toBeVisible()
})

test("a captive portal shows the connection message and keeps the typed text", async ({
  account,
  page,
}) => {
  const { email, password } = await createAccount()
  await expect(page.getByRole("button", { name: "Continue with Google" })).toBeVisible()
  await page.route(API_URL_PATTERN, (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Hotel Wi-Fi</h1>" }),
  )
  await account.submitForm("signIn", { email, password })
  await expect(page.getByRole("alert")).toContainText("Sign-in needs a connection")
  await page.unroute(API_URL_PATTERN)
  await account.submitForm("signIn", {})
  await expect(account.getButton("account.signOut")).toBeVisible()
})

test.describe("in US units", () => {
  test.use({ locale: "en-US" })

  test("cloud results show ranges and pillow names, and survive an unknown variant", async ({
    app,
    account,
    page,
  }) => {
    await account.signIn(await createAccount({ hasResults: true }))
    await app.pressButton(/^Cloud results/)
    const modelNames = CLOUD_RESULT_MODELS.map((model) => model.name)
    for (const text of ["4.75–6 in", "2.25–3.5 in", ...modelNames, "not in this catalog"]) {
      await expect(page.getByTestId("cloud-result").first()).toContainText(text)
    }
  })
})

test("erasing the phone signs out and keeps the account", async ({ app, account }) => {
  const credentials = await createAccount()
  await account.signIn(credentials)
  await app.goBack()
  await app.pressButton("Settings")
  await app.pressButton("Erase everything on this phone")
  await pressDialogButton(app, "Erase")
  await app.expectScreen("Loftline")

  await account.openScreen()
  await expect(app.getField("Email")).toBeVisible()
  await account.signIn(credentials)
})
