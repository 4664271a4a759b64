import cors from "@fastify/cors"
import swagger from "@fastify/swagger"
import { MAX_BODY_BYTES } from "@loftline/api-contract"
import fastify, { LogController } from "fastify"
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod"

import type { Config } from "../config"
import { ApiError, sendError } from "./errors"

export type HttpServer = ReturnType<typeof createHttpServer>

/** Fastify with validation, errors, logs, CORS and OpenAPI set up, and no API route yet. */
export function createHttpServer(config: Config) {
  const server = fastify({
    bodyLimit: MAX_BODY_BYTES,
    // The default request log holds the query string, which carries authorization codes.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
    logger: { level: config.LOG_LEVEL },
    requestTimeout: 30_000,
    trustProxy: config.TRUST_PROXY.length > 0 && config.TRUST_PROXY,
  }).withTypeProvider<ZodTypeProvider>()

  // HTTP clients often send a JSON content type with an empty DELETE, which Fastify would reject.
  server.addHttpMethod("DELETE", { hasBody: false, overrideExisting: true })
  server.setValidatorCompiler(validatorCompiler)
  server.setSerializerCompiler(serializerCompiler)
  server.setErrorHandler(sendError)
  server.setNotFoundHandler(() => {
    throw new ApiError("notFound", "No route matches this method and path")
  })

  server.addHook("onRequest", (_request, reply, done) => {
    reply.header("cache-control", "no-store").header("x-content-type-options", "nosniff")
    done()
  })
  server.addHook("onResponse", (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      "Request completed",
    )
    done()
  })
  // A connection that is busy when the shutdown begins must close after its response.
  server.addHook("preClose", async () => {
    server.server.keepAliveTimeout = 1
  })

  if (config.CORS_ORIGINS.length > 0) {
    server.register(cors, { origin: config.CORS_ORIGINS, methods: ["GET", "POST", "DELETE"] })
  }
  server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Loftline API", version: "1.0.0" },
      components: { securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  })
  server.get("/openapi.json", { schema: { hide: true } }, async () => server.swagger())
  return server
}
