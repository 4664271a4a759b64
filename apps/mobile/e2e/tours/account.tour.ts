import { createCredentials } from "../../test/support/accountData"
import { AccountDriver, API_URL_PATTERN, createAccount } from "../support/AccountDriver"
import { expect, test } from "../support/tour"

test("the sign-in screens are translated, accessible and unclipped", async ({
  app,
  context,
  page,
  auditScreen,
}) => {
  const account = new AccountDriver(app)
  const resumeRequests = await account.pauseRequests()
  await account.openScreen()
  await expect(page.getByRole("progressbar")).toBeVisible()
  await auditScreen("account-loading")
  resumeRequests()
  await app.goBack()

  await context.setOffline(true)
  await account.openScreen()
  await account.expectText("account.connection.title")
  await auditScreen("account-offline")
  await context.setOffline(false)
  await account.getButton("common.retry").click()
  await account.expectText("account.providers.title")
  await auditScreen("account-sign-in")

  const rateLimitResponse = { status: 429, json: { code: "rateLimited", message: "" } }
  await page.route(API_URL_PATTERN, (route) => route.fulfill(rateLimitResponse), { times: 1 })
  await account.submitForm("signIn", createCredentials())
  await account.expectText("account.failure.rateLimited")
  await auditScreen("account-rate-limited")

  await account.getButton("account.switchTo.recover").click()
  await account.submitForm("recover", { email: "ana" })
  await account.expectText("account.invalid.email")
  await auditScreen("account-recovery-invalid")

  await account.getButton("account.switchTo.signIn").click()
  await account.getButton("account.switchTo.signUp").click()
  await auditScreen("account-sign-up")
  await account.submitForm("signUp", createCredentials())
  await account.expectText("account.recovery.heading")
  await auditScreen("account-recovery-code")

  await account.getButton("account.recovery.confirm").click()
  await account.getButton("cloudResults.title").click()
  await account.expectText("cloudResults.emptyTitle")
  await auditScreen("cloud-results-empty")
  await app.goBack()

  await account.getButton("account.deletion.open").click()
  await auditScreen("account-delete")
  await context.setOffline(true)
  await account.confirmDeletion()
  await account.expectText("account.connection.deletion")
  await auditScreen("account-delete-offline")
  await context.setOffline(false)
  await account.confirmDeletion()
  await account.expectText("account.notice.accountDeleted.title")
  await account.expectText("account.providers.title")
  await auditScreen("account-deleted")
})

test("the signed-in screens and Help are translated, accessible and unclipped", async ({
  app,
  context,
  page,
  auditScreen,
}) => {
  const account = new AccountDriver(app)

  /** Reopens the screen after the loading audit, which may outlast the request's timeout. */
  async function auditQueryStates(tableName, screenName) {
    const resumeRequests = await account.pauseRequests()
    await account.getButton(`${tableName}.title`).click()
    await expect(page.getByRole("progressbar")).toBeVisible()
    await auditScreen(`${screenName}-loading`)
    resumeRequests()
    await app.goBack()
    await context.setOffline(true)
    await account.getButton(`${tableName}.title`).click()
    await account.expectText(`${tableName}.connection`)
    await auditScreen(`${screenName}-offline`)
    await context.setOffline(false)
    await account.getButton("common.retry").click()
  }

  const registeredAccount = await createAccount({ hasResults: true })
  await account.openScreen()
  await account.signIn(registeredAccount)
  await auditScreen("account-signed-in")
  await context.setOffline(true)
  await app.pressButton(app.t("account.export"))
  await account.expectText("account.connection.export")
  await auditScreen("account-export-offline")
  await context.setOffline(false)

  await auditQueryStates("cloudResults", "cloud-results")
  await account.expectText("cloudResults.unknownPillow")
  await auditScreen("cloud-results")
  await app.goBack()
  await registeredAccount.deleteRemotely()
  await account.getButton("cloudResults.title").click()
  await account.expectText("account.notice.sessionEnded.title")
  await account.expectText("account.providers.title")
  await auditScreen("account-session-ended")

  await app.goBack()
  await account.getButton("settings.title").click()
  await auditQueryStates("help", "help")
  const firstArticle = page.locator("[aria-expanded]").first()
  await expect(firstArticle).toBeVisible()
  await auditScreen("help")
  await firstArticle.click()
  await expect(firstArticle).toHaveAttribute("aria-expanded", "true")
  await auditScreen("help-article")
})
