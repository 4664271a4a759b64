import { ROUTES } from "@loftline/api-contract"

import { ENGLISH_ARTICLES } from "./en"
import { SPANISH_ARTICLES } from "./es"
import type { HttpServer } from "../http/createHttpServer"

const ARTICLES = { en: ENGLISH_ARTICLES, es: SPANISH_ARTICLES }

export async function registerHelpRoutes(server: HttpServer) {
  server.route({
    ...ROUTES.listHelpArticles,
    handler: async (request) => ({ articles: ARTICLES[request.query.lang] }),
  })
}
