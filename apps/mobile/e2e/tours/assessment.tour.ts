import { MATERIALS } from "@loftline/fit-engine"

import { expect, test } from "../support/tour"

test("the assessment screens are translated, accessible and unclipped", async ({
  app,
  context,
  auditScreen,
}) => {
  const { t } = app
  await auditScreen("home")
  await app.pressButton(t("settings.title"))
  await auditScreen("settings")
  await app.goBack()

  await app.pressButton(t("home.newAssessment"))
  await app.pressButton(t("common.next"))
  await auditScreen("safety-unanswered")
  await app.answerSafety()
  await auditScreen("safety")
  await app.pressButton(t("common.next"))
  await auditScreen("measurements")
  await app.selectRadio(t("units.system.us"))
  await app.getField(t("assessment.measurements.label.weightKg")).fill("7")
  await app.pressButton(t("common.next"))
  await auditScreen("measurements-errors")
  await app.getField(t("assessment.measurements.label.weightKg")).fill("160")
  await app.selectRadio(t("units.system.metric"))
  await app.submitMeasurements()

  await app.pressButton(t("assessment.preferences.calculate"))
  await auditScreen("preferences-error")
  for (const key of ["position.side", "position.back", "material.latex"])
    await app.toggleCheckbox(t(`common.${key}`))
  await auditScreen("preferences")
  await app.submitPreferences({ checkboxes: [] })
  await auditScreen("results")

  await app.getMatchRows().first().click()
  await auditScreen("product")
  await context.setOffline(true)
  await app.pressButton(t("product.openPage"))
  await expect(app.getText(t("common.linkFailure.offline"))).toBeVisible()
  await auditScreen("product-offline")
})

test("the paused and empty results are translated, accessible and unclipped", async ({
  app,
  auditScreen,
}) => {
  const { t } = app
  await app.pressButton(t("home.newAssessment"))
  await app.answerSafety(true)
  await app.pressButton(t("common.next"))
  await auditScreen("safety-advice")
  await app.pressButton(t("assessment.safety.continuePaused"))
  await app.submitMeasurements()
  await app.submitPreferences({
    checkboxes: [
      t("common.position.stomach"),
      ...MATERIALS.map((material) => t(`common.material.${material}`)),
    ],
  })
  await auditScreen("results-paused")

  await app.pressButton(t("results.answers.editSafety"))
  await app.answerSafety()
  await app.pressButton(t("assessment.updateResults"))
  await expect(app.getText(t("results.matches.emptyTitle"))).toBeVisible()
  await auditScreen("results-empty")

  await app.page
    .getByRole("button", { name: t("results.matches.editPreferences") })
    .first()
    .click()
  await app.toggleCheckbox(t("common.position.stomach"))
  await app.goBack()
  await auditScreen("results-incomplete")
})
