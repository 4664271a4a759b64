export const fitTools = {
  title: "Next steps",
  check: {
    title: "Check my pillow",
    subtitle: "See whether the one you own already fits",
    steps: {
      flatten: "Fluff the pillow, then lay it on the floor or another hard surface.",
      compress: "Rest your head on it for a minute, as you would asleep.",
      measure:
        "Have someone hold a ruler upright and read from the floor to the underside of your head.",
    },
    stepLabel: "Step %{step}",
    field: "Measured height",
    fieldHint:
      "On your own? Use a weight of about %{weight}, such as a jug of water, in place of your head.",
    submit: "Check height",
    measureAgain: "Measure again",
    yourPillow: "Your pillow",
    verdict: {
      inside: "Your pillow fits",
      below: "Too low: add about",
      above: "Too high: remove about",
    },
    correctionNote: "This change would put it in the middle.",
    howTo: "What to try",
    below: {
      fill: {
        title: "Add fill",
        body: "If the cover unzips, add a handful at a time and spread it evenly.",
      },
      insert: {
        title: "Add an insert",
        body: "Slide a flat foam layer into the pillowcase, under the pillow.",
      },
      towel: {
        title: "Use a folded towel",
        body: "Lay it flat under the whole pillow, then measure again.",
      },
    },
    above: {
      fill: {
        title: "Remove fill",
        body: "If the cover unzips, take out a handful at a time and keep it in a bag.",
      },
      insert: {
        title: "Take out an insert",
        body: "If your pillow has removable layers, start with the thinnest.",
      },
      towel: {
        title: "Start from a thinner pillow",
        body: "If nothing comes out, build a thinner one up with a folded towel.",
      },
    },
    fitsNote:
      "Sleep on it for a few nights and notice how you feel. Fill flattens over time, so measure it again now and then.",
    keep: "Keep as a follow-up",
    saveAndKeep: "Save fit and keep as a follow-up",
  },
  allMatches: {
    title: "All matches",
    open: "See all %{total} matches",
    ties: {
      one: "%{count} more pillow ties with the last one above",
      other: "%{count} more pillows tie with the last one above",
    },
    sort: "Sort by",
    order: { score: "Score", midpointDistance: "Closest to %{midpoint}" },
    filter: "Filter by fill",
    allFills: "All fills",
    done: "Done",
    count: { one: "%{count} pillow", other: "%{count} pillows" },
  },
  compare: {
    pickerTitle: "Compare pillows",
    subtitle: "Two or three, side by side",
    title: "Comparison",
    instruction: "Choose two or three pillows.",
    limit: "You can compare up to three. Clear one first.",
    submit: "Compare (%{total} of 3)",
  },
  summary: {
    title: "Share a summary",
    subtitle: "Text to take to a shop or a professional",
    failed: "The summary couldn’t be shared. Try again.",
    heading: "My pillow fit, from Loftline (%{date})",
    ranges: "Estimated pillow height with my head on it",
    primary: "%{position} (primary)",
    lofts: "Approximate loft to look for on the label, for my primary position",
    loftLine: "%{fills}: %{medium} if medium, %{firm} if firm",
    none: "None",
  },
} as const
