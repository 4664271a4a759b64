import type { Product } from "./catalog/product"
import { normalizeSearchText } from "./productSearch"
import { sortDescending } from "./savedFit"
import { countCharacters, type TextError, validateRequiredText } from "./text"

export const COMFORT_LEVELS = [1, 2, 3, 4, 5] as const
export const STIFFNESS_LEVELS = [0, 1, 2, 3] as const
export const HEIGHT_FEEDBACKS = ["tooLow", "aboutRight", "tooHigh"] as const
export const MAX_NOTE_LENGTH = 500
export const MAX_FREE_TEXT_LENGTH = 80

/** Exactly one of `variantId` and `freeText` is set. */
export interface TriedPillow {
  variantId: string | null
  /** Set with `variantId`, so that the entry stays readable after the variant leaves the catalog. */
  product: Pick<Product, "brandLabel" | "modelName" | "variantLabel" | "compressedHeightCm"> | null
  freeText: string | null
}

/** The fields of a follow-up that the user enters. */
export interface FollowUpAnswers extends TriedPillow {
  /** A local `YYYY-MM-DD`. */
  date: string
  comfort: (typeof COMFORT_LEVELS)[number]
  stiffness: (typeof STIFFNESS_LEVELS)[number]
  heightFeedback: (typeof HEIGHT_FEEDBACKS)[number] | null
  /** The pillow's compressed height. */
  measuredHeightCm: number | null
  note: string
}

export interface FollowUp extends FollowUpAnswers {
  id: string
  fitId: string
  /** Orders the entries of one `date`. */
  createdAt: string
  updatedAt: string
}

export interface FollowUpDraft extends Omit<FollowUpAnswers, "comfort" | "stiffness"> {
  comfort: FollowUp["comfort"] | null
  stiffness: FollowUp["stiffness"] | null
}

export interface FollowUpErrors {
  date?: "future"
  pillow?: TextError
  comfort?: "required"
  stiffness?: "required"
  note?: "tooLong"
}

export function createCatalogPillow(product: Product): TriedPillow {
  const { variantId, brandLabel, modelName, variantLabel, compressedHeightCm } = product
  return {
    variantId,
    product: { brandLabel, modelName, variantLabel, compressedHeightCm },
    freeText: null,
  }
}

export function createFreeTextPillow(freeText: string): TriedPillow {
  return { variantId: null, product: null, freeText: freeText.trim() }
}

/** Equal for one catalog variant, or for names that differ only in case, accents and spacing. */
export function getPillowKey({ variantId, freeText }: TriedPillow): string {
  return variantId ?? `freeText:${normalizeSearchText(freeText ?? "").replace(/\s/g, "")}`
}

export function validateFreeText(freeText: string): TextError | undefined {
  return validateRequiredText(freeText, MAX_FREE_TEXT_LENGTH)
}

export function validateNote(note: string): "tooLong" | undefined {
  return countCharacters(note) > MAX_NOTE_LENGTH ? "tooLong" : undefined
}

/** `answers` is `null` when any field has an error. */
export function parseFollowUpDraft(
  draft: FollowUpDraft,
  maximumDate: string,
): { answers: FollowUpAnswers | null; errors: FollowUpErrors } {
  const { comfort, stiffness } = draft
  const errors: FollowUpErrors = {
    date: draft.date > maximumDate ? "future" : undefined,
    pillow: draft.variantId === null ? validateFreeText(draft.freeText ?? "") : undefined,
    comfort: comfort === null ? "required" : undefined,
    stiffness: stiffness === null ? "required" : undefined,
    note: validateNote(draft.note),
  }
  const isValid = comfort !== null && stiffness !== null && !Object.values(errors).some(Boolean)
  return { answers: isValid ? { ...draft, comfort, stiffness } : null, errors }
}

/** Latest `date` first, and within a date the latest entry first. */
export function sortFollowUps(followUps: Iterable<FollowUp>): FollowUp[] {
  return sortDescending(followUps, ({ date, createdAt, id }) => date + createdAt + id)
}
