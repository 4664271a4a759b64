import { describeTestServer } from "./testServer"

const basePort = Number(process.env.E2E_BASE_PORT ?? 4310)

export const PREVIEW_PORT = basePort
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`
export const DONATION_URL = "https://donations.example/loftline"

// Each server's identity provider takes the port after the server's.
export const BROWSER_TEST_SERVER = describeTestServer(basePort + 1, PREVIEW_PORT)
export const CONTRACT_TEST_SERVER = describeTestServer(basePort + 3, PREVIEW_PORT)

/** Inlined into the web export that the browser tests and benchmarks load. */
export const PREVIEW_BUILD_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: BROWSER_TEST_SERVER.url,
  EXPO_PUBLIC_DONATION_URL: DONATION_URL,
}
