import type { PhotoView } from "@loftline/photo-engine"
import { Path } from "react-native-svg"

/** Each figure is centred on x = 0 and stands from y = 0 to y = 100. */
const FIGURE_PATHS: Record<PhotoView, string> = {
  front:
    "M0 0c4 0 6 3 6 7s-2.5 8-6 8-6-4-6-8 2-7 6-7zM-3 14v3.5l-8 2.5q-3.5 1-4 6l-2.5 28q2 4 4 0l3.5-23 1 14-1 10 1.5 41-3 4h8L0 58l3.5 42h8l-3-4L10 55 9 45l1-14 3.5 23q2 4 4 0L15 26q-.5-5-4-6l-8-2.5V14",
  side: "M-3 14c-6-5-4-14 2.5-14C4 0 5.5 3 5.5 6L7 9.5l-1.5.5q0 5-3.5 4.5V18q6 6 5 14L6 45q1 8-.5 14L2.5 95l7.5 3.5v1.5H-4l-1-22 .5-8L-7 53l2.5-9q-5-17 1.5-26zM-2.5 26l1 16L0 56q2.5 3 3.5-1l-1-29",
}

export function BodyFigure({ view, transform }: { view: PhotoView; transform: string }) {
  return <Path d={FIGURE_PATHS[view]} transform={transform} />
}
