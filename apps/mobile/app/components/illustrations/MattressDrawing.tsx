import type { MattressFirmness } from "@loftline/fit-engine"
import { Circle, Path } from "react-native-svg"

import { LineDrawing } from "./LineDrawing"

const INDENTATION_DEPTHS: Record<MattressFirmness, number> = { soft: 13, medium: 7, firm: 1 }

export function MattressDrawing({ firmness }: { firmness: MattressFirmness }) {
  const depth = INDENTATION_DEPTHS[firmness]
  return (
    <LineDrawing canvas={[96, 48]} width={72} strokeWidth={1.7}>
      <Circle cx={48} cy={12 + depth} r={10} />
      <Path
        d={`M12 23h10c14 0 14 ${depth} 26 ${depth}s12 ${-depth} 26 ${-depth}h10q6 0 6 6v11q0 6-6 6H12q-6 0-6-6V29q0-6 6-6z`}
      />
    </LineDrawing>
  )
}
