import { errorResponseSchema } from "@loftline/api-contract"
import { type ApiResponse, type ApisauceConfig, create } from "apisauce"
import type { z } from "zod"

import { type ApiResult, CONNECTION_FAILURE } from "./apiResult"

const REQUEST_TIMEOUT_MS = 10_000

/** An entry of the contract's `ROUTES` that answers with JSON. */
interface JsonRoute<Data, Body, Query> {
  method: string
  url: string
  schema: {
    body?: z.ZodType<Body>
    querystring?: z.ZodType<Query>
    response: { 200: z.ZodType<Data> }
  }
}

/** Never rejects. */
export type SendRequest<ExtraOptions = unknown> = <Data, Body = never, Query = never>(
  route: JsonRoute<Data, Body, Query>,
  options?: { body?: NoInfer<Body>; query?: NoInfer<Query> } & ExtraOptions,
) => Promise<ApiResult<Data>>

export interface ApiClient {
  /** `null` in a build without a server, where every request is a connection failure. */
  baseUrl: string | null
  sendRequest: SendRequest<{ token?: string }>
}

function parseResponse<Data>(
  { ok, status, data }: ApiResponse<unknown>,
  schema: z.ZodType<Data>,
): ApiResult<Data> {
  // A body that stayed a string is not JSON, as with a captive portal's page.
  if (!status || status >= 500 || (data && typeof data === "string")) return CONNECTION_FAILURE
  if (status === 401) return { ok: false, failure: "invalidToken" }
  if (!ok) return { ok, failure: errorResponseSchema.safeParse(data).data?.code ?? "connection" }
  const result = schema.safeParse(data)
  return result.success ? { ok, data: result.data } : CONNECTION_FAILURE
}

export function createApiClient(
  baseUrl: string | null,
  adapter?: ApisauceConfig["adapter"],
): ApiClient {
  if (!baseUrl) return { baseUrl, sendRequest: async () => CONNECTION_FAILURE }
  const http = create({ baseURL: baseUrl, adapter })
  return {
    baseUrl,
    sendRequest: ({ method, url, schema }, { body, query, token } = {}) =>
      new Promise((resolve) => {
        // apisauce's own timeout may never fire on a phone.
        const controller = new AbortController()
        const timer = setTimeout(() => {
          resolve(CONNECTION_FAILURE)
          controller.abort()
        }, REQUEST_TIMEOUT_MS)
        const headers = token ? { Authorization: `Bearer ${token}` } : {}
        void http
          .any({ method, url, headers, data: body, params: query, signal: controller.signal })
          .then((response) => {
            clearTimeout(timer)
            resolve(parseResponse(response, schema.response[200]))
          })
      }),
  }
}
