import { Circle, Path, Rect } from "react-native-svg"

import { useLocalization } from "@/i18n/localization"

import { BodyFigure } from "./BodyFigure"
import { LineDrawing } from "../illustrations/LineDrawing"
import { Column, Row } from "../Layout"
import { Section } from "../Section"
import { Text } from "../Text"

const RULES = [
  {
    name: "wholeBody",
    drawing: (
      <>
        <Rect x={26} y={2} width={68} height={120} rx={10} />
        <BodyFigure view="front" transform="translate(60 12)" />
      </>
    ),
  },
  {
    name: "armsDown",
    drawing: (
      <>
        <BodyFigure view="front" transform="translate(60 12)" />
        <Path d="M28 38v30m-6-7 6 7 6-7M92 38v30m-6-7 6 7 6-7" />
      </>
    ),
  },
  {
    name: "evenLight",
    drawing: (
      <>
        <BodyFigure view="side" transform="translate(26 12)" />
        <Circle cx={92} cy={36} r={9} />
        <Path d="M92 21v-5m0 35v5m15-20h5m-35 0h-5m31-11 3-3M81 47l-3 3m25-3 3 3M81 25l-3-3" />
        <Path d="m64 32-20-6m20 18L44 54m28 4L46 88" strokeDasharray="2 7" />
      </>
    ),
  },
  {
    name: "phoneLevel",
    drawing: (
      <>
        <BodyFigure view="side" transform="translate(26 12)" />
        <Rect x={86} y={27} width={19} height={34} rx={4} />
        <Path d="M93 56h5M10 112h100" />
        <Path d="M79 44H41" strokeDasharray="2 7" />
      </>
    ),
  },
] as const

export function FramingGuide() {
  const { t } = useLocalization()
  return (
    <Section title={t("photo.guide.title")} hint={t("photo.guide.hint")}>
      <Row alignItems="flex-start" flexWrap="wrap" rowGap="$md">
        {RULES.map(({ name, drawing }) => (
          <Column key={name} alignItems="center" gap="$xs" paddingHorizontal="$sm" width="50%">
            <LineDrawing canvas={[120, 124]} width={72} strokeWidth={2.2}>
              {drawing}
            </LineDrawing>
            <Text preset="caption" color="$text" textAlign="center">
              {t(`photo.guide.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Section>
  )
}
