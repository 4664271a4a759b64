import { styled, View } from "@tamagui/core"

export const Column = View

export const Row = styled(View, { flexDirection: "row", alignItems: "center" })

export const Card = styled(View, {
  backgroundColor: "$card",
  borderColor: "$divider",
  borderRadius: "$panel",
  borderWidth: 1,
  gap: "$md",
  overflow: "hidden",
  padding: "$lg",
})

export const Divider = styled(View, { backgroundColor: "$divider", height: 1 })
