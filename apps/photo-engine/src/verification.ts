import { type AnalysisContext, runDetector } from "./detection"
import { getDistance, getMidpoint } from "./geometry"
import type { Box, Detection } from "./nonMaximumSuppression"
import { estimatePose, getPoseRegion, type Pose } from "./pose"
import { getMaskLogit } from "./silhouette"

/** A verified person has a pose, a face or both. */
export interface Person {
  head: Box
  pose: Pose | null
  face: Detection | null
}

export interface PeopleSearch extends AnalysisContext {
  people: Person[]
}

// Nearly all animals and objects in the calibration photos scored under these.
const MIN_POSE_SCORE = 0.8
const CONFIDENT_BODY_SCORE = 0.8
const CONFIDENT_FACE_SCORE = 0.7
// People come in groups, so these weaker scores suffice beside a verified person.
const BYSTANDER_POSE_SCORE = 0.95
const BYSTANDER_BODY_SCORE = 0.6
/** MediaPipe's threshold for the full-range detector. It suffices with a second detection. */
const SUPPORTING_FACE_SCORE = 0.6
/** The back of a rendered head scores up to 0.49. */
const MIN_FACE_SCORE = 0.5
/** The face detector is most certain when a face spans about a quarter of its input. */
const VERIFICATION_CROP_SCALE = 4
/** Wrist to fingertip, in head sizes: about 19 cm over 15 cm. */
const HAND_REACH = 1.25

/** The pose detector's own box has a fixed size, so the head is located from landmarks. */
function getHeadBox({ landmarks }: Pose): Box {
  const { nose, leftEar, rightEar, leftShoulder, rightShoulder } = landmarks
  const earCenter = getMidpoint(leftEar, rightEar)
  return {
    center: getMidpoint(nose, earCenter),
    // The ear distance vanishes in profile, where the distance to the shoulders does not.
    size: Math.max(
      getDistance(leftEar, rightEar),
      0.75 * getDistance(earCenter, getMidpoint(leftShoulder, rightShoulder)),
    ),
  }
}

export function isSameHead(first: Box, second: Box): boolean {
  return getDistance(first.center, second.center) < 0.8 * Math.max(first.size, second.size)
}

async function detectFaceAt(context: AnalysisContext, head: Box): Promise<Detection | undefined> {
  const region = { center: head.center, size: VERIFICATION_CROP_SCALE * head.size, rotation: 0 }
  return (await runDetector(context, "faceDetector", region)).find((face) => isSameHead(face, head))
}

/** Reuses a confident detection from the whole frame, which saves an inference. */
async function findFaceOnHead(
  context: AnalysisContext,
  head: Box,
  frameFaces: Detection[],
): Promise<Detection | null> {
  const frameFace = frameFaces.find((face) => isSameHead(face, head))
  if (frameFace && frameFace.score >= CONFIDENT_FACE_SCORE) return frameFace
  const closeFace = await detectFaceAt(context, frameFace ?? head)
  const face = (closeFace?.score ?? 0) > (frameFace?.score ?? 0) ? closeFace : frameFace
  return face && face.score >= MIN_FACE_SCORE ? face : null
}

/** Whether one of the detectors missed the subject, and so is likely to underrate others too. */
export function isDifficultScene({ people: [subject] }: PeopleSearch): boolean {
  return subject !== undefined && !(subject.pose && subject.face)
}

function isLikelyBystander(search: PeopleSearch, body: Detection): boolean {
  return (
    isDifficultScene(search) || (search.people.length > 0 && body.score >= BYSTANDER_BODY_SCORE)
  )
}

/** With its owner blanked out, a raised hand or the thing that it holds resembles a small body. */
function isInHand({ center }: Box, { head, pose }: Person): boolean {
  const wrists = pose ? [pose.landmarks.leftWrist, pose.landmarks.rightWrist] : []
  return wrists.some((wrist) => getDistance(wrist, center) < HAND_REACH * head.size)
}

export async function verifyBody(
  search: PeopleSearch,
  body: Detection,
  faces: Detection[],
): Promise<Person | null> {
  if (search.people.some(({ pose }) => pose && getMaskLogit(pose.silhouette, body.center) > 0))
    return null
  const pose = await estimatePose(search, getPoseRegion(body))
  const head = getHeadBox(pose)
  if (pose.score < MIN_POSE_SCORE) return null
  const face = await findFaceOnHead(search, head, faces)
  const person = { head: face ?? head, pose, face }
  if (face && face.score >= SUPPORTING_FACE_SCORE) return person

  if (search.people.some((known) => isInHand(head, known))) return null
  if (pose.score >= BYSTANDER_POSE_SCORE && isLikelyBystander(search, body)) return person

  // Anyone else who faces away counts only if the detector is sure, in the frame or in a close crop.
  const isConfident = ({ score, center }: Detection) =>
    score >= CONFIDENT_BODY_SCORE && getDistance(center, body.center) < body.size / 2
  const closeCrop = { ...pose.silhouette.region, rotation: 0 }
  const isVerified =
    isConfident(body) || (await runDetector(search, "poseDetector", closeCrop)).some(isConfident)
  return isVerified ? person : null
}

export async function verifyFace(
  search: PeopleSearch,
  candidate: Detection,
): Promise<Person | null> {
  if (search.people.some(({ head }) => isSameHead(head, candidate))) return null
  const face = await detectFaceAt(search, candidate)
  if (!face) return null
  const isSeenAtBothScales = Math.min(face.score, candidate.score) >= SUPPORTING_FACE_SCORE
  return isSeenAtBothScales || face.score >= CONFIDENT_FACE_SCORE
    ? { head: face, pose: null, face }
    : null
}
