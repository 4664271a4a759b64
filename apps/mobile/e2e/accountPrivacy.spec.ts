import { json } from "node:stream/consumers"

import { AccountDriver, createAccount } from "./support/AccountDriver"
import { BROWSER_TEST_SERVER, PREVIEW_URL } from "./support/environment"
import { expect, test } from "./support/fixtures"
import { getVisibleItems, launchWithEntries, readEntries } from "./support/storedData"
import { buildFit, buildFollowUp, encodeEntries } from "../test/support/recordBuilders"

/** Collects every request but the preview's own static files, which a phone has built in. */
function recordRequests(context) {
  const requests = []
  context.on("request", (request) => {
    const isStaticFile =
      request.url().startsWith(PREVIEW_URL) &&
      ["document", "script", "font", "image"].includes(request.resourceType())
    if (!isStaticFile) requests.push(request)
  })
  return requests
}

async function saveNewFit(app, heightCm) {
  await app.completeAssessment({ heightCm })
  await app.pressButton("Save fit")
  await expect(app.getText("Fit saved on this phone")).toBeVisible()
}

test("from sign-in through export to deletion, local fits are neither sent nor changed", async ({
  app,
  context,
  page,
}) => {
  const account = new AccountDriver(app)
  const { email, password, user, results } = await createAccount({ hasResults: true })
  const requests = recordRequests(context)
  const fit = { ...buildFit(0), name: "GuestRoom" }
  const entries = encodeEntries([fit], [buildFollowUp(fit, 1, { note: "PrivateNote" })])

  await test.step("a guest's launch, assessment and save send nothing", async () => {
    await launchWithEntries(app, entries)
    await saveNewFit(app, 171.3)
    expect(requests).toEqual([])
  })

  await test.step("a fit is also saved while signed in", async () => {
    await app.pressButton("Home")
    await account.openScreen()
    await account.signIn({ email, password })
    await app.launch()
    await saveNewFit(app, 183.7)
    await app.pressButton("Home")
    await account.openScreen()
    await app.pressButton(/^Cloud results/)
    await expect(getVisibleItems(app, "cloud-result")).toHaveCount(results.length)
    await app.goBack()
  })

  await test.step("the export is a JSON file of the cloud records only", async () => {
    const downloadPromise = page.waitForEvent("download")
    await app.pressButton("Export my data")
    const download = await downloadPromise
    expect(download.suggestedFilename()).toBe("loftline-account.json")
    expect(await json(await download.createReadStream())).toEqual({
      exportedAt: expect.any(String),
      notice: expect.stringContaining("never uploaded"),
      user,
      cloudResults: results,
    })
  })

  await test.step("deletion needs DELETE, signs out and removes the cloud results", async () => {
    await app.pressButton("Delete account")
    await app.getField("DELETE").fill("DELET")
    await expect(account.getButton("account.deletion.confirm")).toBeDisabled()
    await account.confirmDeletion()
    await expect(app.getText("Your account was deleted")).toBeVisible()

    await account.submitForm("signIn", { email, password })
    await account.expectText("account.failure.invalidCredentials")
    await app.pressButton("Create an account")
    await account.submitForm("signUp", {})
    await app.pressButton("I saved my code")
    await app.pressButton(/^Cloud results/)
    await expect(app.getText("No cloud results")).toBeVisible()
  })

  await test.step("the local fits remain", async () => {
    await app.launch()
    await app.pressButton("Saved fits")
    await expect(getVisibleItems(app, "fit-card")).toHaveCount(3)
    expect(await readEntries(app)).toMatchObject(Object.fromEntries(entries))
  })

  await test.step("the whole traffic is these requests, with no fit in any header", async () => {
    const traffic = requests.map((request) => [
      `${request.method()} ${request.url().replace(BROWSER_TEST_SERVER.url, "")}`,
      request.postDataJSON(),
    ])
    expect(traffic).toEqual([
      ["GET /auth/providers", null],
      ["POST /auth/email", { mode: "signIn", email, password }],
      ["GET /cloud-results", null],
      ["GET /account/export?lang=en", null],
      ["DELETE /account", null],
      ["GET /auth/providers", null],
      ["POST /auth/email", { mode: "signIn", email, password }],
      ["POST /auth/email", { mode: "signUp", email, password }],
      ["GET /cloud-results", null],
    ])
    const headers = await Promise.all(requests.map((request) => request.allHeaders()))
    expect(JSON.stringify(headers)).not.toMatch(/GuestRoom|PrivateNote|fit-0|\b171\.3|\b183\.7/)
  })
})
