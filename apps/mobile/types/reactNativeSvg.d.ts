import "react-native-svg"

// Per-icon Phosphor imports are type-checked from source, which passes className to Svg.
declare module "react-native-svg" {
  interface SvgProps {
    className?: string
  }
}
