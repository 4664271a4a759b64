import { z } from "zod"

import { userSchema } from "./auth"

const identifierSchema = z.string().regex(/^[\w.:-]{1,128}$/)
const heightCmSchema = z.number().min(2).max(18)

const targetSchema = z
  .object({
    position: z.enum(["side", "back", "stomach"]),
    minCm: heightCmSchema,
    maxCm: heightCmSchema,
    midCm: heightCmSchema,
  })
  .refine(
    ({ minCm, midCm, maxCm }) => minCm <= midCm && midCm <= maxCm,
    "Expected minCm <= midCm <= maxCm",
  )

export const cloudResultSchema = z.object({
  id: identifierSchema,
  userId: z.uuid().toLowerCase(),
  createdAt: z.iso.datetime({ offset: true }),
  summary: z.object({
    targets: z
      .array(targetSchema)
      .min(1)
      .refine(
        (targets) => new Set(targets.map((target) => target.position)).size === targets.length,
        "Expected each position at most once",
      ),
    topVariantIds: z.array(identifierSchema).max(10),
  }),
})

export const cloudResultListSchema = z.array(cloudResultSchema)

export const accountExportSchema = z.object({
  exportedAt: z.iso.datetime(),
  notice: z.string(),
  user: userSchema,
  cloudResults: cloudResultListSchema,
})

export type CloudResult = z.infer<typeof cloudResultSchema>
