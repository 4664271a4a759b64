import type { SleepPosition } from "@loftline/fit-engine"
import { G, Path, Rect } from "react-native-svg"

import { usePalette } from "@/theme/ThemeProvider"

import { LineDrawing } from "./LineDrawing"
import { SleeperFigure } from "./PositionDrawing"

export const PILLOW_CHECK_STEPS = ["flatten", "compress", "measure"] as const

interface PillowCheckDrawingProps {
  step: (typeof PILLOW_CHECK_STEPS)[number]
  position: SleepPosition
}

export function PillowCheckDrawing({ step, position }: PillowCheckDrawingProps) {
  const color = usePalette()[position]
  const pillowStyle = { fill: color, fillOpacity: 0.3, stroke: color }
  return (
    <LineDrawing canvas={[96, 48]} width={96} strokeWidth={1.3}>
      {step === "flatten" && (
        <G>
          <Rect x={22} y={24} width={52} height={22} rx={11} {...pillowStyle} />
          <Path d="M2 46h92M48 4v13m-4-4 4 4 4-4" />
        </G>
      )}
      {step === "compress" && <SleeperFigure position={position} />}
      {step === "measure" && (
        <G>
          <Path
            d="M42 23c8 0 9 6 18 6s10-6 18-6c14 0 14 23 0 23H42c-14 0-14-23 0-23z"
            {...pillowStyle}
          />
          <Path d="M2 46h92M60 3a15 13 0 0 0 0 26 15 13 0 0 0 0-26M60 9q2 2.5 0 5m0 4q2 2.5 0 5M68 14q1.5 2 0 4M8 46V3h11v43M19 37.5h-4M19 29h-6M19 20.5h-4M19 12h-6" />
          <Path d="M22 29h36" strokeDasharray="1.5 3" />
        </G>
      )}
    </LineDrawing>
  )
}
