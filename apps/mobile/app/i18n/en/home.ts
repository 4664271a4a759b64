export const home = {
  headline: "Find your pillow height",
  introduction:
    "Answer a few questions to get a height range and a ranked list of real pillows. No account or connection needed.",
  newAssessment: "New assessment",
  recentFit: "Most recent fit",
  topMatch: "Top match",
} as const
