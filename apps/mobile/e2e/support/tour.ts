import path from "node:path"

import { AxeBuilder } from "@axe-core/playwright"

import { test as appTest, expect } from "./fixtures"
import { findEnglishTexts } from "./languageAudit"
import { applyTextScale, findLayoutDefects, resetScrollOffsets } from "./layoutAudit"

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"]

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze()
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))
}

/** Writes the viewport and, for content that scrolls, a second image of its whole length. */
async function captureScreenshots(page, pathPrefix) {
  await page.screenshot({ path: `${pathPrefix}.png` })
  const hiddenHeight = await page.evaluate(resetScrollOffsets)
  if (hiddenHeight === 0 || (await page.getByRole("dialog").count()) > 0) return
  const viewport = page.viewportSize()
  await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight })
  await page.screenshot({ path: `${pathPrefix}-full.png` })
  await page.setViewportSize(viewport)
}

export { expect }

/**
 * A tour calls `auditScreen(name)` in each state of a feature. That asserts the layout and the
 * language, then runs axe or, when SCREENSHOT_DIRECTORY is set, captures screenshots.
 */
export const test = appTest.extend({
  textScale: [1, { option: true }],
  auditScreen: async ({ page, locale, textScale }, provideFixture, { project }) => {
    await provideFixture(async (name) => {
      if (textScale !== 1) await page.evaluate(applyTextScale, textScale)
      expect.soft(await page.evaluate(findLayoutDefects), `${name}: layout`).toEqual([])
      if (locale.startsWith("es"))
        expect.soft(await findEnglishTexts(page), `${name}: English text`).toEqual([])
      const outputDirectory = process.env.SCREENSHOT_DIRECTORY
      if (outputDirectory)
        await captureScreenshots(page, path.join(outputDirectory, project.name, name))
      else expect.soft(await findAxeViolations(page), `${name}: axe`).toEqual([])
    })
  },
})
