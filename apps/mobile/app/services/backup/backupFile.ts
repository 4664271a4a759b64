import { isAssessmentPaused } from "@loftline/fit-engine"
import { z } from "zod"

import { formatLocalDate } from "@/utils/localDate"

import { timestampSchema } from "../storage/assessmentSchemas"
import type { FitRecords } from "../storage/fitLoader"
import { FIT_RECORD } from "../storage/fitRepository"
import { FOLLOW_UP_RECORD } from "../storage/followUpRepository"
import { FORMAT_VERSION, parseVersionedData, versionSchema } from "../storage/recordFormat"

const FORMAT_NAME = "loftline-backup"

export const MAX_BACKUP_MEGABYTES = 20
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000

export interface Backup extends FitRecords {
  createdAt: string
}

export type BackupFailure = "truncated" | "accountExport" | "notBackup" | "newerVersion" | "corrupt"

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: versionSchema })
const bodySchema = z.object({
  createdAt: timestampSchema,
  fits: z.array(z.unknown()),
  followUps: z.array(z.unknown()),
})
const accountExportSchema = z.object({ cloudResults: z.array(z.unknown()) })

export function createBackupFile({ fits, followUps }: FitRecords, now: Date) {
  const header = { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt: now.toISOString() }
  return {
    fileName: `${FORMAT_NAME}-${formatLocalDate(now)}.json`,
    json: JSON.stringify({ ...header, fits, followUps }),
  }
}

function hasUniqueIds(records: { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size === records.length
}

function isBackupConsistent({ fits, followUps }: FitRecords): boolean {
  const fitsById = new Map(fits.map((fit) => [fit.id, fit]))
  const hasValidReferences = followUps.every(({ fitId, variantId }) => {
    const fit = fitsById.get(fitId)
    return fit && (variantId === null || !isAssessmentPaused(fit.assessment))
  })
  return hasValidReferences && hasUniqueIds(fits) && hasUniqueIds(followUps)
}

/** Accepts the whole file or none of it. */
export function parseBackupFile(text: string): { backup: Backup } | { failure: BackupFailure } {
  // `trim` also removes a byte-order mark.
  const json = text.trim()
  let document: unknown
  try {
    document = JSON.parse(json)
  } catch {
    return { failure: /^(\{\s*("|$)|$)/.test(json) ? "truncated" : "notBackup" }
  }

  const version = headerSchema.safeParse(document).data?.version
  if (version === undefined) {
    return {
      failure: accountExportSchema.safeParse(document).success ? "accountExport" : "notBackup",
    }
  }
  if (version > FORMAT_VERSION) return { failure: "newerVersion" }

  try {
    const { createdAt, fits, followUps } = bodySchema.parse(document)
    const backup = {
      createdAt,
      fits: fits.map((data) => parseVersionedData(FIT_RECORD, version, data)),
      followUps: followUps.map((data) => parseVersionedData(FOLLOW_UP_RECORD, version, data)),
    }
    return isBackupConsistent(backup) ? { backup } : { failure: "corrupt" }
  } catch {
    return { failure: "corrupt" }
  }
}
