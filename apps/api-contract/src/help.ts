import { z } from "zod"

export const languageQuerySchema = z.object({ lang: z.enum(["en", "es"]).default("en") })

export const helpArticleSchema = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  sections: z.array(z.object({ heading: z.string(), body: z.string() })),
})

export type HelpArticle = z.infer<typeof helpArticleSchema>
