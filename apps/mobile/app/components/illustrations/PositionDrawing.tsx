import type { SleepPosition } from "@loftline/fit-engine"
import { Ellipse, G, Path, Rect } from "react-native-svg"

import { usePalette } from "@/theme/ThemeProvider"

import { LineDrawing } from "./LineDrawing"

const MATTRESS_Y = 46
const HEAD_RADIUS = 8

interface Figure {
  pillowHeight: number
  hairPath: string
  bodyPath: string
  blanketPath: string
}

const FIGURES: Record<SleepPosition, Figure> = {
  side: {
    pillowHeight: 13,
    hairPath: "M21 17a9.8 8 0 0 0 0 16c-3-1.2-5-2.6-5.4-5 2.6-2.5 2-8.5 5.4-11z",
    bodyPath:
      "M21.3 20.6q1.2 1.4 0 2.8m0 3.2q1.2 1.4 0 2.8M26.2 23.7q.9 1.3 0 2.6M30.1 22c3.5.4 5.2-1 6-4.5C37.3 12 39.5 9 44 9c5 0 10 1.5 15 3M30.1 28c3.5-.4 5.2 1 6 4.5C37.3 40 39 46 44 46M40.5 17c1.5 6 3.5 11 6.5 15l-4.5 5.5c-2 2.8 1.3 5.3 3.7 3.2l7.3-6.2c1.5-1.5 1.5-3 .8-5L48.5 15M63.5 10.7c3.5 11 3 25-.5 35.3",
    blanketPath: "M58 46c3.5-10 4-24 .5-35.5 3-.6 6 0 9 1.3 6 2.5 10 .2 15 .2C91 12 94 24 94 46z",
  },
  back: {
    pillowHeight: 8,
    hairPath: "M16.5 22.9A9.8 8 0 0 0 25 37.3c-1.5-3.3-4.5-3-5.5-6.3-3.5-1-4.5-4.5-3-8.1z",
    bodyPath:
      "M19.8 24.5q1.2 1.4 0 2.8M21 22l3.3-1.8.8 2.5M27.6 24.1q-.2 1.4-1.3 2M30.7 29c3.5.6 5.5-.5 8.3-2.3 6-3.7 12-3.2 20-2.2M29 34.6c4 0 6.5 1.5 8 5 1.5 4 4 6.4 8 6.4M43.5 33.5c5-1 11 .8 17 1.5M44 41c5 1 11 1 15.3.8M63.5 22.8c3 8 2.5 16-.5 23.2",
    blanketPath: "M58 46c3-7 3.5-15 .5-23 3-.6 6-.3 9 .7 5 1.6 10 1.3 15 1.6C91 26 94 33 94 46z",
  },
  stomach: {
    pillowHeight: 4,
    hairPath: "M27 27.7A9.8 8 0 1 0 16.5 41.1c-1-3.5.5-6 4-7 1-3.4 4.5-3.4 6.5-6.4z",
    bodyPath:
      "M21.5 36.5q1.2 1.4 0 2.8M30.1 31c4 .5 6-1.5 10-2.7 6-1.8 12 .2 19 2.2M30.2 36.8c3 0 5 .8 7.3 3.8M42 33.5l4.5 6.5-11.5.8c-3.5.5-3.5 4.7 0 5.2M49.5 32l5 9c1.4 3 0 5-3 5M63.5 29c2.5 6 2 12-.5 17",
    blanketPath: "M58 46c2.5-5 3-11 .5-17 3-.3 5 .2 8 0 5-.4 8-3.6 14-3C90 27 94 34 94 46z",
  },
}

/** A sleeper on a pillow, in a 96 x 48 coordinate system with the mattress at y = 46. */
export function SleeperFigure({ position }: { position: SleepPosition }) {
  const palette = usePalette()
  const { pillowHeight, hairPath, bodyPath, blanketPath } = FIGURES[position]
  const pillowY = MATTRESS_Y - pillowHeight
  return (
    <G>
      <Rect
        x={7}
        y={pillowY}
        width={position === "stomach" ? 23 : 27}
        height={pillowHeight}
        rx={Math.min(5, pillowHeight / 2)}
        fill={palette[position]}
        fillOpacity={0.3}
        stroke={palette[position]}
      />
      <Ellipse cx={21} cy={pillowY - HEAD_RADIUS} rx={9.8} ry={HEAD_RADIUS} />
      <Path d={hairPath} fill={palette.text} fillOpacity={0.35} />
      <Path d={bodyPath} />
      <Path d={blanketPath} fill={palette.text} fillOpacity={0.06} />
      <Path d={`M2 ${MATTRESS_Y}h92`} />
    </G>
  )
}

export function PositionDrawing({ position }: { position: SleepPosition }) {
  return (
    <LineDrawing canvas={[96, 48]} width={72} strokeWidth={1.7}>
      <SleeperFigure position={position} />
    </LineDrawing>
  )
}
