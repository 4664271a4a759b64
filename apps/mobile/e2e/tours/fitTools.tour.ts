import { createCatalogPillow } from "@loftline/fit-engine"

import { buildFit, buildFollowUp, encodeEntries } from "../../test/support/recordBuilders"
import { getVisibleItems, launchWithEntries } from "../support/storedData"
import { expect, test } from "../support/tour"

test("checking and comparing pillows is translated, accessible and unclipped", async ({
  app,
  page,
  auditScreen,
}) => {
  const { t } = app
  await app.completeAssessment({
    checkboxes: [t("common.position.side"), t("common.position.back")],
  })
  await app.pressButton(t("fitTools.check.title"))
  await app.pressButton(t("fitTools.check.submit"))
  await auditScreen("pillow-check")
  for (const [relation, text] of Object.entries({ below: "8", inside: "12", above: "25" })) {
    await app.getField(t("fitTools.check.field")).fill(text)
    await app.pressButton(t("fitTools.check.submit"))
    await auditScreen(`pillow-check-${relation}`)
    await app.pressButton(t("fitTools.check.measureAgain"))
  }
  await app.goBack()

  await app.selectRadio(t("units.system.us"))
  await app.pressButton(new RegExp(t("fitTools.allMatches.open", { total: "\\d+" })))
  await auditScreen("all-matches")
  await app.pressButton(t("fitTools.allMatches.filter"))
  await auditScreen("all-matches-filter")
  await app.pressButton(t("fitTools.allMatches.done"))
  await app.pressButton(t("fitTools.compare.pickerTitle"))
  for (const index of [3, 2, 1, 0]) await page.getByRole("checkbox").nth(index).click()
  await auditScreen("compare-picker")
  await app.pressButton(t("fitTools.compare.submit", { total: 3 }))
  await auditScreen("compare")
})

test("follow-up advice and charts are translated, accessible and unclipped", async ({
  app,
  auditScreen,
}) => {
  const fit = buildFit(0)
  const scenarios = {
    raise: [
      { comfort: 2, stiffness: 2 },
      { comfort: 3 },
      {
        ...createCatalogPillow(fit.products[0]),
        heightFeedback: "tooLow",
        measuredHeightCm: 10,
        stiffness: 0,
      },
    ],
    safety: [{ stiffness: 3 }],
    limit: [{ heightFeedback: "tooLow", measuredHeightCm: 18 }],
    contradictory: [
      { heightFeedback: "tooLow" },
      { heightFeedback: "tooHigh", date: "2024-01-01" },
    ],
    "500-entries": Array.from({ length: 500 }, (_, index) => ({
      comfort: 1 + Math.floor(index / 170) + (((index * index) % 7) % 3),
      stiffness: index < 250 ? index % 3 : index % 2,
      heightFeedback: "aboutRight",
    })),
  }
  for (const [name, entries] of Object.entries(scenarios)) {
    await launchWithEntries(
      app,
      encodeEntries(
        [fit],
        entries.map((entry, index) => buildFollowUp(fit, index, entry)),
      ),
    )
    await getVisibleItems(app, "recent-fit").click()
    await expect(app.getText(app.t("common.disclaimer.title"))).toBeVisible()
    await auditScreen(`advice-${name}`)
  }
  await app.goBack()
  await expect(app.getText(app.t("followUps.invitation.title"))).toBeVisible()
  await auditScreen("home-invitation")
})
