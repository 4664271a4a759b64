import { type FollowUp, getPillowKey, sortFollowUps, type TriedPillow } from "./followUp"
import { groupBy } from "./groupBy"
import { computeHeightAdvice, type HeightAdvice } from "./heightAdvice"
import { getSortKey } from "./math"
import { isAssessmentPaused } from "./safety"
import type { Assessment } from "./types"

const MS_PER_DAY = 86_400_000
const MAX_TREND_POINT_COUNT = 30
const INVITATION_INTERVAL_DAYS = 14

export const TREND_METRICS = ["comfort", "stiffness"] as const
export type TrendMetric = (typeof TREND_METRICS)[number]

export interface TrendPoint extends Record<TrendMetric, number> {
  /** 0 at the earliest date and 1 at the latest; 0.5 when they are the same. */
  timeFraction: number
}

export interface PillowComfort {
  pillow: TriedPillow
  meanComfort: number
  entryCount: number
}

export interface FollowUpInsights {
  trend: TrendPoint[]
  bestPillow: PillowComfort | null
  advice: HeightAdvice | null
}

// Both dates of a difference parse as UTC midnight, so daylight saving cannot affect it.
const getDayNumber = (localDate: string) => Date.parse(localDate) / MS_PER_DAY

export function computeMeanRating(followUps: readonly FollowUp[], metric: TrendMetric): number {
  return followUps.reduce((sum, followUp) => sum + followUp[metric], 0) / followUps.length
}

/** Averages the entries that fall on the same of `MAX_TREND_POINT_COUNT` evenly spaced times. */
function computeTrend(chronological: FollowUp[]): TrendPoint[] {
  const earliestDay = getDayNumber(chronological[0]?.date ?? "")
  const dayCount = getDayNumber(chronological.at(-1)?.date ?? "") - earliestDay
  const intervalCount = Math.min(dayCount, MAX_TREND_POINT_COUNT - 1)
  const groups = groupBy(chronological, ({ date }) =>
    dayCount === 0
      ? 0.5
      : Math.round(((getDayNumber(date) - earliestDay) / dayCount) * intervalCount) / intervalCount,
  )
  return Array.from(groups, ([timeFraction, group]) => ({
    timeFraction,
    comfort: computeMeanRating(group, "comfort"),
    stiffness: computeMeanRating(group, "stiffness"),
  }))
}

/** Equal means go to the pillow with more entries, then to the one tried most recently. */
function findBestPillow(latestFirst: FollowUp[]): PillowComfort | null {
  const pillows = [...groupBy(latestFirst, getPillowKey).values()].flatMap((group) =>
    group[0]
      ? {
          pillow: group[0],
          meanComfort: computeMeanRating(group, "comfort"),
          entryCount: group.length,
        }
      : [],
  )
  pillows.sort(
    (left, right) =>
      getSortKey(right.meanComfort) - getSortKey(left.meanComfort) ||
      right.entryCount - left.entryCount,
  )
  return pillows[0] ?? null
}

/** A paused assessment gets the trend only: no pillow is favored and no advice is given. */
export function computeFollowUpInsights(
  assessment: Assessment,
  followUps: readonly FollowUp[],
): FollowUpInsights {
  const latestFirst = sortFollowUps(followUps)
  const trend = computeTrend([...latestFirst].reverse())
  if (isAssessmentPaused(assessment)) return { trend, bestPillow: null, advice: null }
  return {
    trend,
    bestPillow: findBestPillow(latestFirst),
    advice: computeHeightAdvice(latestFirst),
  }
}

/** `activityDates` holds the local dates of the save, the latest follow-up and the last dismissal. */
export function isFollowUpDue(
  today: string,
  activityDates: readonly (string | null | undefined)[],
): boolean {
  return activityDates.every(
    (date) => !date || getDayNumber(today) - getDayNumber(date) >= INVITATION_INTERVAL_DAYS,
  )
}
