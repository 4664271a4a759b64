import { expect, test } from "./support/fixtures"

test("Help needs a connection, loads on Retry and follows the language", async ({
  app,
  context,
}) => {
  await app.pressButton("Settings")
  await context.setOffline(true)
  await app.pressButton(/^Help/)
  await expect(app.getText("Help needs a connection")).toBeVisible()

  await context.setOffline(false)
  await app.pressButton("Retry")
  await app.pressButton("Measuring yourself")
  await expect(app.getText("Stand barefoot")).toBeVisible()

  await app.goBack()
  await app.selectRadio("Español")
  await app.pressButton(/^Ayuda/)
  await app.pressButton("Cómo medirte")
  await expect(app.getText("Ponte de espaldas a una pared")).toBeVisible()
})
