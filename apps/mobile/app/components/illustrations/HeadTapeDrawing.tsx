import { Path } from "react-native-svg"

import { LineDrawing } from "./LineDrawing"

export function HeadTapeDrawing() {
  return (
    <LineDrawing canvas={[48, 52]} width={44} strokeWidth={1.4}>
      <Path d="M11 14C12 6 17 2 24 2s12 4 13 12M11 21c0 12 6 19 13 19s13-7 13-19M11 23c-4-1-3 7 1.5 7M37 23c4-1 3 7-1.5 7M18 38v5c0 3-6 4-11 7M30 38v5c0 3 6 4 11 7M17 27h3m8 0h3M21.5 34q2.5 1.5 5 0" />
      <Path d="M10 14q14 3 28 0v6q-14 3-28 0zM15 15v2.5m4.5-2v2.5m4.5-2.5v3.5m4.5-3.5v2.5m4.5-3v2.5" />
    </LineDrawing>
  )
}
