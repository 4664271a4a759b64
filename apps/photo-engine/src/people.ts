import { type AnalysisContext, runDetector } from "./detection"
import { getLetterboxRegion } from "./geometry"
import { MODEL_INPUTS } from "./models"
import type { Detection } from "./nonMaximumSuppression"
import { sampleTensor } from "./sampling"
import {
  blankSpan,
  canSpliceTiles,
  detectFacesBeside,
  getHorizonTiles,
  getSubjectSpan,
} from "./surroundings"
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

/** Finds up to MAX_PEOPLE_COUNT people, the most prominent first. */
export async function findPeople(context: AnalysisContext): Promise<Person[]> {
  const { image } = context
  const search: PeopleSearch = { ...context, people: [] }
  const frame = getLetterboxRegion(image)
  const frameFaces = await runDetector(context, "faceDetector", frame)
  const bodyInput = sampleTensor(image, frame, MODEL_INPUTS.poseDetector)
  const detectFrameBodies = () => runDetector(context, "poseDetector", frame, bodyInput)
  const searchBodies = (detectBodies: () => Promise<Detection[]>) =>
    addVerifiedPeople(search, detectBodies, (body) => verifyBody(search, body, frameFaces))
  const searchFaces = (detectFaces: () => Promise<Detection[]>) =>
    addVerifiedPeople(search, detectFaces, (face) => verifyFace(search, face))

  await searchBodies(detectFrameBodies)
  await searchFaces(async () => frameFaces)

  const [subject] = search.people
  if (subject?.pose) {
    const span = getSubjectSpan(subject.head, subject.pose, image)
    // The pose detector favours one person, and finds the next once the first is hidden.
    blankSpan(bodyInput, frame, span)
    const isOutsideSpan = ({ center }: Detection) => center.x < span.left || center.x > span.right
    await searchBodies(async () => (await detectFrameBodies()).filter(isOutsideSpan))
    if (!isDifficultScene(search) && canSpliceTiles(image, span)) {
      await searchFaces(() => detectFacesBeside(context, subject.head, span))
      return search.people
    }
  }

  for (const tile of getHorizonTiles(image, subject?.head)) {
    await searchFaces(() => runDetector(context, "faceDetector", tile))
    if (isDifficultScene(search))
      await searchBodies(() => runDetector(context, "poseDetector", tile))
  }
  return search.people
}
