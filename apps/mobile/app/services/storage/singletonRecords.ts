import { type AssessmentDraft, LANGUAGES, type Profile, UNIT_SYSTEMS } from "@loftline/fit-engine"
import { z } from "zod"

import { APPEARANCE_PREFERENCES } from "@/theme/colors"

import { draftSchema, measurementsSchema } from "./assessmentSchemas"
import type { SingletonType } from "./singletonRepository"

const localeFields = { language: z.enum(LANGUAGES), unitSystem: z.enum(UNIT_SYSTEMS) }
const settingsSchema = z.object({
  ...localeFields,
  appearance: z.enum(APPEARANCE_PREFERENCES),
  /** The local date on which Home's follow-up invitation was last dismissed. */
  invitationDismissedOn: z.iso.date().nullable(),
})

export type Settings = z.infer<typeof settingsSchema>

export const SETTINGS_RECORD: SingletonType<Settings> = {
  name: "settings",
  schema: settingsSchema,
  migrations: { 1: (data) => ({ ...data, invitationDismissedOn: null }) },
}

export const PROFILE_RECORD: SingletonType<Profile> = {
  name: "profile",
  schema: measurementsSchema.extend(localeFields),
}

export const DRAFT_RECORD: SingletonType<AssessmentDraft> = { name: "draft", schema: draftSchema }
