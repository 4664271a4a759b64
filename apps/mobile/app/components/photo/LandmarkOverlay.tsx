import {
  type LandmarkName,
  MIN_VISIBILITY,
  type PhotoAnalysis,
  type Point,
} from "@loftline/photo-engine"
import { StyleSheet } from "react-native"
import Svg, { Circle, G, Path } from "react-native-svg"

import { PALETTES } from "@/theme/colors"

const LIMB_SEGMENTS = [
  ["Shoulder", "Elbow"],
  ["Elbow", "Wrist"],
  ["Shoulder", "Hip"],
  ["Hip", "Knee"],
  ["Knee", "Ankle"],
] as const

const SEGMENTS: (readonly [LandmarkName, LandmarkName])[] = [
  ["leftShoulder", "rightShoulder"],
  ["leftHip", "rightHip"],
  ...(["left", "right"] as const).flatMap((side) =>
    LIMB_SEGMENTS.map(([start, end]) => [`${side}${start}`, `${side}${end}`] as const),
  ),
]

const REQUIRED_LANDMARKS = ["nose", "leftEar", "rightEar", "leftShoulder", "rightShoulder"] as const

const formatPolyline = (points: Point[]) => `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`

/** The subject's skeleton, or a ring around each head when there is no single subject. */
export function LandmarkOverlay({ analysis }: { analysis: PhotoAnalysis }) {
  const { landmarks, heads, imageSize } = analysis
  const listVisiblePoints = (names: readonly LandmarkName[]) =>
    names
      .flatMap((name) => landmarks?.[name] ?? [])
      .filter((point) => point.visibility >= MIN_VISIBILITY)
  const skeletonPath = SEGMENTS.map(listVisiblePoints)
    .filter((points) => points.length === 2)
    .map(formatPolyline)
    .join("")
  const lineWidth = Math.max(imageSize.width, imageSize.height) / 180
  // A photo does not follow the theme: white on a coloured casing shows on any of them.
  const strokes = [
    { stroke: PALETTES.light.side, strokeWidth: 2.2 * lineWidth },
    { stroke: PALETTES.light.background, strokeWidth: lineWidth },
  ]
  return (
    <Svg
      aria-hidden
      style={StyleSheet.absoluteFill}
      viewBox={`0 0 ${imageSize.width} ${imageSize.height}`}
      width="100%"
      height="100%"
    >
      {strokes.map((strokeProps) => (
        <G key={strokeProps.stroke} fill="none" strokeLinecap="round" {...strokeProps}>
          <Path d={skeletonPath} />
          {listVisiblePoints(REQUIRED_LANDMARKS).map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={lineWidth} fill={strokeProps.stroke} />
          ))}
          {!landmarks &&
            heads.map(({ center, size }, index) => (
              <Circle key={index} cx={center.x} cy={center.y} r={size} />
            ))}
        </G>
      ))}
    </Svg>
  )
}
