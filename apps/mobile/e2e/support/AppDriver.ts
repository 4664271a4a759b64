import { expect, type Page } from "@playwright/test"

import { createTranslator, type Translate } from "@/i18n/translate"

/** Operates the app through roles and labels, in the language of the test's locale. */
export class AppDriver {
  t: Translate

  constructor(
    readonly page: Page,
    language: "en" | "es",
  ) {
    this.t = createTranslator(language)
  }

  async launch() {
    await this.page.goto("/")
    await this.expectScreen("Loftline")
  }

  async expectScreen(title: string) {
    await expect(this.page.getByRole("heading", { level: 1 })).toHaveText(title)
  }

  /** Screens lower in the stack stay in the DOM, so text queries filter on visibility. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true })
  }

  getField(name: string) {
    return this.page.getByRole("textbox", { name })
  }

  getMatchRows() {
    return this.page.getByTestId("match-row").filter({ visible: true })
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole("button", { name }).click()
  }

  async selectRadio(name: string) {
    await this.page.getByRole("radio", { name, exact: true }).click()
  }

  async toggleCheckbox(name: string) {
    await this.page.getByRole("checkbox", { name, exact: true }).click()
  }

  async goBack() {
    await this.pressButton(this.t("common.goBack"))
  }

  /** Answers "no" to every question but the first, which gets `hasNumbness`. */
  async answerSafety(hasNumbness = false) {
    for (let index = 0; index < 4; index++) {
      const name = this.t(hasNumbness && index === 0 ? "common.yes" : "common.no")
      await this.page.getByRole("radio", { name, exact: true }).nth(index).click()
    }
  }

  async openMeasurements(hasNumbness = false) {
    await this.pressButton(this.t("home.newAssessment"))
    await this.answerSafety(hasNumbness)
    await this.pressButton(this.t("common.next"))
    if (hasNumbness) await this.pressButton(this.t("assessment.safety.continuePaused"))
  }

  async submitMeasurements(heightCm = 175) {
    await this.getField(this.t("assessment.measurements.label.heightCm")).fill(String(heightCm))
    await this.pressButton(this.t("common.next"))
  }

  /** `checkboxes` and `radios` are the labels to press on Preferences. */
  async submitPreferences({
    checkboxes = [this.t("common.position.side")],
    radios = [] as string[],
  } = {}) {
    for (const label of checkboxes) await this.toggleCheckbox(label)
    for (const label of radios) await this.selectRadio(label)
    await this.pressButton(this.t("assessment.preferences.calculate"))
    await expect(this.getText(this.t("common.disclaimer.title"))).toBeVisible()
  }

  /** From Home to Results, in metric units. */
  async completeAssessment(
    answers: {
      heightCm?: number
      hasNumbness?: boolean
      checkboxes?: string[]
      radios?: string[]
    } = {},
  ) {
    await this.openMeasurements(answers.hasNumbness)
    await this.submitMeasurements(answers.heightCm)
    await this.submitPreferences(answers)
  }
}
