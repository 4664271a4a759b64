import { View, type ViewProps } from "react-native"

/** One screen-reader stop that speaks `label` in place of its children. */
export function SpokenGroup({ label, ...props }: ViewProps & { label: string }) {
  return <View accessible role="group" aria-label={label} {...props} />
}
