export const followUps = {
  title: "Follow-ups",
  count: { one: "%{count}\u00a0follow-up", other: "%{count}\u00a0follow-ups" },
  emptyTitle: "No follow-ups yet",
  emptyBody: "After a few nights on a pillow, note how it felt.",
  showAll: "See all %{count} follow-ups",
  add: "Add follow-up",
  newTitle: "New follow-up",
  editTitle: "Edit follow-up",
  save: "Save follow-up",
  saved: "Follow-up saved",
  hasErrors: "Check the marked fields.",
  date: {
    label: "Date",
    picker: "Choose a date",
    future: "Choose today or an earlier date.",
  },
  pillow: {
    label: "Pillow tried",
    source: { catalog: "From the catalog", freeText: "Another pillow" },
    choose: "Choose a pillow",
    name: "Pillow name",
    required: { catalog: "Choose the pillow you tried.", freeText: "Enter the pillow you tried." },
    search: "Search by brand or model",
    matches: "Matches for this fit",
    catalog: "Catalog",
    notFoundTitle: "No pillow found",
    notFoundBody: "Check the spelling, or keep the name as you typed it.",
    useQuery: "Use this name",
  },
  comfort: {
    label: "Comfort",
    level: { 1: "Very poor", 2: "Poor", 3: "Okay", 4: "Good", 5: "Great" },
    required: "Rate your comfort.",
  },
  stiffness: {
    label: "Neck stiffness",
    level: { 0: "None", 1: "Mild", 2: "Moderate", 3: "Severe" },
    required: "Rate your neck stiffness.",
  },
  note: { label: "Note (optional)", length: "%{length} of %{max} characters" },
  heightFeedback: {
    label: "How did the height feel? (optional)",
    option: { tooLow: "Too low", aboutRight: "About right", tooHigh: "Too high" },
  },
  measuredHeight: {
    label: "Measured height (optional)",
    hint: "From the floor to the underside of your head, with the pillow on the floor.",
    value: "Measured %{height}",
  },
  ownPillow: "My pillow",
  advice: {
    raise: "Try raising it by",
    lower: "Try lowering it by",
    newHeight: "That makes it about %{height} with your head on it.",
    method: {
      raise: "Add fill, an insert or a folded towel, then give it a few nights.",
      lower: "Remove some fill or an insert, then give it a few nights.",
    },
    noFeedback: {
      title: "How does the height feel?",
      body: "Say so in a follow-up to get a suggestion.",
    },
    keepHeight: {
      title: "Keep this height",
      body: "It feels about right, so there is nothing to change.",
    },
    contradictory: {
      title: "No suggestion for now",
      body: "Your latest entries share a date but disagree about the height. Edit one, or add another after your next night.",
    },
    atLimit: {
      title: "No further change suggested",
      body: "Another step could leave the %{range} that Loftline covers. Measure the pillow again, or try a different one.",
    },
    checkSafety: {
      title: "Check your symptoms first",
      body: "Your neck stiffness is severe or rising, so we suggest no change in height. If any of these applies, please seek a professional evaluation.",
      action: "Answer the safety questions",
    },
  },
  best: {
    title: "Best comfort so far",
    summary: {
      one: "%{comfort} out of 5, from %{count} entry",
      other: "%{comfort} out of 5 on average, from %{count} entries",
    },
  },
  trend: {
    latest: "Latest: %{level}",
    averaged: "Nearby entries are averaged.",
    single: "Add a follow-up on another day to see a trend.",
    description:
      "%{metric}, on a scale of %{min} to %{max}: %{first} on %{firstDate}, %{last} on %{lastDate}, and %{mean} on average.",
  },
  invitation: {
    title: "How is your pillow feeling?",
    body: "This fit has had no follow-up for two weeks or more.",
    dismiss: "Not now",
  },
  discard: {
    title: "Discard your changes?",
    message: "What you entered here has not been saved.",
    confirm: "Discard",
    dismiss: "Keep editing",
  },
  delete: {
    action: "Delete follow-up",
    title: "Delete this follow-up?",
    message: "The entry for %{date} will be deleted from this phone. This can’t be undone.",
    done: "Follow-up deleted",
  },
} as const
