import type { IncomingMessage, ServerResponse } from "node:http"
import { text } from "node:stream/consumers"

import type Provider from "oidc-provider"

import { TEST_LOGIN } from "./testLogin"

const LOGIN_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Local identity provider</title>
<style>
  form { display: grid; gap: 12px; max-width: 320px; margin: 48px auto; font: 16px system-ui }
  input, button { font: inherit; padding: 12px }
</style>
<form method="post">
  <h1>Local identity provider</h1>
  <p>This stands in for Apple, Google and Microsoft during development. Any address signs in.</p>
  <label for="email">Email</label>
  <input id="email" name="email" type="email" value="${TEST_LOGIN.email}" required>
  <button>Continue</button>
  <button name="cancel" formnovalidate>Cancel</button>
</form>
</html>`

/** Serves the sign-in form, and completes both login and consent from its submission. */
export async function handleLogin(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { params } = await provider.interactionDetails(request, response)
  if (request.method !== "POST") {
    response.setHeader("content-type", "text/html").end(LOGIN_PAGE)
    return
  }
  const form = new URLSearchParams(await text(request))
  if (form.has("cancel")) {
    return provider.interactionFinished(request, response, { error: "access_denied" })
  }
  const accountId = String(form.get("email"))
  const grant = new provider.Grant({ accountId, clientId: String(params.client_id) })
  grant.addOIDCScope(String(params.scope))
  return provider.interactionFinished(request, response, {
    select_account: {},
    login: { accountId },
    consent: { grantId: await grant.save() },
  })
}
