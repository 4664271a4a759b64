export const photo = {
  title: "Photo check",
  skip: "Continue without photos",
  earlier: {
    notice: "You already accepted photo estimates. Continuing without photos removes them.",
    keep: "Keep my earlier estimates",
  },
  entry: {
    hint: "Optional. Estimate your shoulders and head from two photos that stay on this phone.",
    acceptedHint: "Your results use the estimates below. Open to take new photos.",
    remove: "Remove photo estimates",
    removed: "Photo estimates removed",
    invalidated:
      "Your photo estimates were discarded because they were scaled to your previous height. Run the photo check again to get new ones.",
  },
  heightRequired: {
    title: "Enter your height first",
    body: "Your height sets the scale of the photos.",
  },
  consent: {
    title: "Your photos stay on this phone",
    body: "By adding a photo, you agree to let Loftline analyze it here. It is never uploaded or saved. Only the estimates that you accept are kept.",
  },
  guide: {
    title: "Before you start",
    hint: "Ask someone to take both photos. Wear a fitted top, and tuck your hair behind your ears.",
    wholeBody: "Whole body in the frame",
    armsDown: "Arms down, relaxed",
    evenLight: "Even light from the front",
    phoneLevel: "Phone level, at chest height",
  },
  view: { front: "Front photo", side: "Side photo" },
  instruction: {
    front: "Stand tall and face the camera.",
    side: "Turn one shoulder to the camera and look straight ahead.",
  },
  take: "Take photo",
  retake: "Retake",
  pick: "Choose from gallery",
  previewLabel: "%{view}, with any detected landmarks marked",
  progress: {
    decoding: "Opening the photo…",
    loadingModels: "Getting ready…",
    analyzing: "Checking the photo…",
  },
  passed: "Photo passed",
  passedDetail: {
    front: "We found one person, with the head and both shoulders in view.",
    side: "We found one person in profile.",
  },
  reason: {
    noPerson: "No person found",
    multiplePeople: "More than one person",
    blurry: "Blurry",
    darkOrUneven: "Too dark or uneven",
    landmarksMissing: "Landmarks missing",
  },
  tip: {
    noPerson: "Stand in the middle of the frame, about four steps from the camera.",
    multiplePeople: "Stand alone, away from mirrors and pictures of people.",
    blurry: "Hold the phone still, and tap the face to focus.",
    dark: "Turn on more lights or face a window.",
    backlit: "The background is much brighter than you. Turn to face the light.",
    sideLit: "One side of you is in shadow. Move until the light reaches both sides.",
    tooClose: "A selfie is too close to measure. Ask someone to take it from four steps away.",
    tooFar: "Move closer, until your body fills most of the frame.",
    outOfFrame: "Step back until your whole head and shoulders are inside the frame.",
    faceHidden: "Keep hair, hats and hands away from your face and ears.",
    notFacingCamera: "Point your face and both shoulders straight at the camera.",
    notInProfile: "Turn your whole body until one shoulder points at the camera.",
    armsRaised: "Lower your arms and let them hang at your sides.",
    handsOnHips: "Take your hands off your hips and let your arms hang.",
    implausibleDimensions:
      "We couldn’t trace your shoulders. Try a fitted top against a plain wall.",
  },
  errorTitle: "Not checked",
  error: {
    unreadable: "This file can’t be opened as a photo. Take a new one or choose another.",
    tooSmall: "This image is too small to check. Choose the full-size photo.",
    analysisFailed:
      "The photo check couldn’t run on this phone. Try again, or continue without photos.",
  },
  pickerNotice: {
    cancelled: "No photo was selected.",
    cameraDenied:
      "Camera access is off. Choose from the gallery, or allow the camera in your phone’s settings.",
    cameraFailed: "The camera didn’t open. Try again or choose from the gallery.",
    galleryFailed: "The gallery couldn’t provide that photo. Try again or choose another.",
  },
  estimates: {
    title: "From your photos",
    label: "Estimate",
    withPhotos: "Your pillow height with these estimates, on a %{mattress}.",
    withoutPhotos: "Without photos: %{range}",
    unchanged: "The range is the same without photos.",
    caveat:
      "Dimensions taken from photos are estimates only, blended with what is typical for your height. They are not precise measurements and not a medical assessment.",
    accept: "Accept estimates",
    accepted: "Photo estimates added",
    discard: "Discard estimates",
    discarded: "Photos and estimates discarded",
  },
} as const
