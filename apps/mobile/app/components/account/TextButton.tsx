import { CONTROL_HEIGHT } from "@/theme/metrics"

import { Text } from "../Text"
import { Touchable } from "../Touchable"

/** Unlike a plain `Button`, it has no padding, so its text lines up with the fields above it. */
export function TextButton(props: { label: string; disabled: boolean; onPress(): void }) {
  return (
    <Touchable
      role="button"
      style={{ justifyContent: "center", maxWidth: "100%", minHeight: CONTROL_HEIGHT }}
      {...props}
    >
      <Text preset="captionStrong" textDecorationLine="underline">
        {props.label}
      </Text>
    </Touchable>
  )
}
