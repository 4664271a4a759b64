import { type AnalysisContext, runDetector } from "./detection"
import { getLetterboxRegion, mapToRegion, type Region } from "./geometry"
import { MODEL_INPUTS } from "./models"
import type { Box, Detection } from "./nonMaximumSuppression"
import type { Pose } from "./pose"
import { sampleTensor } from "./sampling"
import {
  isDifficultScene,
  isSameHead,
  type PeopleSearch,
  type Person,
  verifyBody,
  verifyFace,
} from "./verification"

/** A second person already decides the outcome. */
const MAX_PEOPLE_COUNT = 2
/** Bounds the work on a cluttered scene. */
const MAX_CANDIDATES_PER_PASS = 3
/** Weaker detections are not worth a verification pass. */
const MIN_CANDIDATE_SCORE = 0.35
/** Two tiles of this fraction of the image width overlap by more than a distant face. */
const TILE_WIDTH_FRACTION = 0.55

/** One search pass. It does nothing once MAX_PEOPLE_COUNT people are known. */
async function addVerifiedPeople(
  { people }: PeopleSearch,
  detectCandidates: () => Promise<Detection[]>,
  verifyCandidate: (candidate: Detection) => Promise<Person | null>,
): Promise<void> {
  if (people.length >= MAX_PEOPLE_COUNT) return
  for (const candidate of (await detectCandidates()).slice(0, MAX_CANDIDATES_PER_PASS)) {
    if (people.length >= MAX_PEOPLE_COUNT || candidate.score < MIN_CANDIDATE_SCORE) return
    const person = await verifyCandidate(candidate)
    if (person && !people.some(({ head }) => isSameHead(head, person.head))) people.push(person)
  }
}

/** Blanks the columns of a pose detector input that hold the person's head and torso. */
function blankPerson(input: Float32Array, frame: Region, head: Box, { landmarks }: Pose): void {
  const { size, minimum } = MODEL_INPUTS.poseDetector
  const { leftShoulder, rightShoulder, leftHip, rightHip } = landmarks
  const columns = [head.center, leftShoulder, rightShoulder, leftHip, rightHip].map(
    (point) => mapToRegion(frame, point).x * size,
  )
  const margin = (0.6 * head.size * size) / frame.size
  const startColumn = Math.max(0, Math.floor(Math.min(...columns) - margin))
  const endColumn = Math.max(0, Math.min(size, Math.ceil(Math.max(...columns) + margin)))
  for (let row = 0; row < size; row++) {
    input.fill(minimum, 3 * (row * size + startColumn), 3 * (row * size + endColumn))
  }
}

/** Finds up to MAX_PEOPLE_COUNT people, the most prominent first. */
export async function findPeople(context: AnalysisContext): Promise<Person[]> {
  const { image } = context
  const search: PeopleSearch = { ...context, people: [] }
  const frame = getLetterboxRegion(image)
  const frameFaces = await runDetector(context, "faceDetector", frame)
  const bodyInput = sampleTensor(image, frame, MODEL_INPUTS.poseDetector)
  const searchBodies = (region: Region, input?: typeof bodyInput) =>
    addVerifiedPeople(
      search,
      () => runDetector(context, "poseDetector", region, input),
      (body) => verifyBody(search, body, frameFaces),
    )
  const searchFaces = (detectFaces: () => Promise<Detection[]>) =>
    addVerifiedPeople(search, detectFaces, (face) => verifyFace(search, face))

  await searchBodies(frame, bodyInput)
  await searchFaces(async () => frameFaces)

  // The pose detector favours one person, and finds the next once the first is hidden.
  const [subject] = search.people
  if (subject?.pose) {
    blankPerson(bodyInput, frame, subject.head, subject.pose)
    await searchBodies(frame, bodyInput)
  }

  // Faces too small for the whole frame are far away, so they lie near the horizon, which is at
  // camera height: level with the subject's head or somewhat below it.
  const size = TILE_WIDTH_FRACTION * image.width
  const y = subject ? subject.head.center.y + size / 4 : image.height / 2
  for (const x of [size / 2, image.width - size / 2]) {
    const tile = { center: { x, y }, size, rotation: 0 }
    await searchFaces(() => runDetector(context, "faceDetector", tile))
    if (isDifficultScene(search)) await searchBodies(tile)
  }
  return search.people
}
