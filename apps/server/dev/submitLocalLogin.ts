/**
 * Submits `form` at the local identity provider as a browser would, and returns the request that
 * the browser would then send to the server's callback.
 */
export async function submitLocalLogin(
  authorizationUrl: string,
  form: Record<string, string>,
): Promise<Request> {
  const cookies: string[] = []
  async function sendRequest(url: string, options: RequestInit = {}) {
    const response = await fetch(new URL(url, authorizationUrl), {
      ...options,
      headers: { cookie: cookies.join("; ") },
      redirect: "manual",
    })
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.replace(/;.*/, "")))
    return { location: response.headers.get("location") ?? "", html: await response.text() }
  }

  const loginPage = await sendRequest(authorizationUrl)
  const submission = await sendRequest(loginPage.location, {
    method: "POST",
    body: new URLSearchParams(form),
  })
  const { location, html } = await sendRequest(submission.location)
  if (location) return new Request(location)

  const body = new URLSearchParams()
  for (const [, name = "", value = ""] of html.matchAll(/name="(\w+)" value="([^"]*)"/g)) {
    body.set(name, value)
  }
  return new Request(/action="([^"]+)"/.exec(html)?.[1] ?? "", { method: "POST", body })
}
