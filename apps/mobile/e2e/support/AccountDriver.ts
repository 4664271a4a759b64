import { bundledCatalog } from "@loftline/fit-engine"
import { expect } from "@playwright/test"

import { BROWSER_TEST_SERVER } from "./environment"
import { createCloudResult, createCredentials } from "../../test/support/accountData"

export const API_URL_PATTERN = `${BROWSER_TEST_SERVER.url}/**`
export const CLOUD_RESULT_MODELS = bundledCatalog.slice(0, 2)

/** Registers an account through the API, as if on another phone. */
export async function createAccount({ hasResults = false } = {}) {
  const credentials = createCredentials()
  const response = await fetch(`${BROWSER_TEST_SERVER.url}/auth/email`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ mode: "signUp", ...credentials }),
  })
  const { user, token } = await response.json()
  const variantIds = CLOUD_RESULT_MODELS.map((model) => model.variants[0].id)
  const results = hasResults
    ? [
        createCloudResult(user.id, "2026-11-14T12:00:00.000Z", [...variantIds, "unknown-variant"]),
        createCloudResult(user.id, "2025-08-01T12:00:00.000Z"),
      ]
    : []
  if (hasResults) await BROWSER_TEST_SERVER.importResults(results)
  const deleteRemotely = () =>
    fetch(`${BROWSER_TEST_SERVER.url}/account`, {
      method: "DELETE",
      headers: { authorization: `Bearer ${token}` },
    })
  return { ...credentials, user, results, deleteRemotely }
}

/** Operates the Account screen through an `AppDriver`. */
export class AccountDriver {
  constructor(app) {
    Object.assign(this, { app, page: app.page, t: app.t })
  }

  getButton(key) {
    return this.page.getByRole("button", { name: this.t(key), exact: true })
  }

  async openScreen() {
    await this.getButton("account.title").click()
  }

  /** The keys of `values` are those of the `account.field` strings. */
  async submitForm(mode, values) {
    for (const [name, value] of Object.entries(values)) {
      await this.app.getField(this.t(`account.field.${name}`)).fill(value)
    }
    await this.getButton(`account.submit.${mode}`).click()
  }

  async signIn({ email, password }) {
    await this.submitForm("signIn", { email, password })
    await expect(this.getButton("account.signOut")).toBeVisible()
  }

  /** `buttonName` is the button to press at the local identity provider. */
  async submitProviderForm(provider, email, buttonName = "Continue") {
    const popupPromise = this.page.waitForEvent("popup")
    await this.app.pressButton(this.t("account.providers.continueWith", { provider }))
    const popup = await popupPromise
    await popup.getByLabel("Email").fill(email)
    await Promise.all([
      popup.waitForEvent("close"),
      popup.getByRole("button", { name: buttonName }).click({ noWaitAfter: true }),
    ])
  }

  async confirmDeletion() {
    await this.app.getField(this.t("account.deletion.instruction")).fill("DELETE")
    await this.getButton("account.deletion.confirm").click()
  }

  async expectText(key, values) {
    await expect(this.app.getText(this.t(key, values))).toBeVisible()
  }

  /** Holds requests to the server until the returned function is called. */
  async pauseRequests() {
    let resumeRequests
    const resumption = new Promise((resolve) => (resumeRequests = resolve))
    await this.page.route(API_URL_PATTERN, (route) => resumption.then(() => route.fallback()))
    return resumeRequests
  }
}
