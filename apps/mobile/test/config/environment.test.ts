import { ROUTES } from "@loftline/api-contract"

import { parseApiUrl } from "@/config/environment"
import { createApiClient } from "@/services/api/apiClient"

test.each([
  [" https://api.example.com/v1/ ", "https://api.example.com/v1"],
  ["http://127.0.0.1:3000", "http://127.0.0.1:3000"],
  ["http://localhost:3000/", "http://localhost:3000"],
  ["http://api.example.com", null],
  ["http://localhost.example.com", null],
  [undefined, null],
])("the server address %j is read as %j", (value, expectedUrl) => {
  expect(parseApiUrl(value)).toBe(expectedUrl)
})

test("without a server address, a call fails and nothing is sent", async () => {
  const adapter = jest.fn()
  const result = await createApiClient(null, adapter).sendRequest(ROUTES.listProviders)
  expect(result).toEqual({ ok: false, failure: "connection" })
  expect(adapter).not.toHaveBeenCalled()
})
