import type { SleepPosition } from "@loftline/fit-engine"
import { G, Path } from "react-native-svg"

import { usePalette } from "@/theme/ThemeProvider"

import { LineDrawing } from "./LineDrawing"
import { SleeperFigure } from "./PositionDrawing"

const RULER_TICKS = Array.from(
  { length: 13 },
  (_, index) => `M1 ${46 - 3.25 * index}h${index % 4 === 0 ? 4 : 2}`,
).join("")

/** A full-width sleeper beside an upright ruler. */
export function PillowHeightDrawing({ position }: { position: SleepPosition }) {
  return (
    <LineDrawing canvas={[100, 48]} width="100%" strokeWidth={0.55}>
      <Path d={RULER_TICKS} stroke={usePalette().outline} />
      <G transform="translate(4)">
        <SleeperFigure position={position} />
      </G>
    </LineDrawing>
  )
}
