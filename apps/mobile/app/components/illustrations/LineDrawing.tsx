import type { PropsWithChildren } from "react"
import { type DimensionValue, View } from "react-native"
import Svg, { G } from "react-native-svg"

import { usePalette } from "@/theme/ThemeProvider"

/** Keeps a full-width drawing from filling a phone in landscape. */
const MAX_WIDTH = 400

interface LineDrawingProps {
  /** The width and height of the coordinate system. */
  canvas: readonly [number, number]
  width: DimensionValue
  strokeWidth?: number
}

/** The frame and stroke style of a decorative drawing. */
export function LineDrawing({
  canvas: [canvasWidth, canvasHeight],
  width,
  strokeWidth = 2,
  children,
}: PropsWithChildren<LineDrawingProps>) {
  return (
    <View
      aria-hidden
      style={{ aspectRatio: canvasWidth / canvasHeight, maxWidth: MAX_WIDTH, width }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${canvasWidth} ${canvasHeight}`}>
        <G
          fill="none"
          stroke={usePalette().text}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={strokeWidth}
        >
          {children}
        </G>
      </Svg>
    </View>
  )
}
