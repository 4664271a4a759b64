import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native"

interface TouchableProps extends Omit<PressableProps, "role" | "style" | "onPress"> {
  role: "button" | "link" | "radio" | "checkbox"
  label: string
  onPress(): void
  style?: StyleProp<ViewStyle>
}

/** The base of every control: it requires a role and a label, and shows that it is pressed. */
export function Touchable({ label, onPress, style, ...props }: TouchableProps) {
  // Pressable maps Space to a press only for role="button". The prop is missing from its types.
  const keyboardProps = (props.role === "radio" || props.role === "checkbox") && {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== " " || props.disabled) return
      event.preventDefault()
      onPress()
    },
  }
  return (
    <Pressable
      {...props}
      {...keyboardProps}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, (pressed || props.disabled) && { opacity: 0.55 }]}
    />
  )
}
