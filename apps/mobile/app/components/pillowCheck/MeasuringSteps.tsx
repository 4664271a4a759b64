import type { SleepPosition } from "@loftline/fit-engine"

import { useLocalization } from "@/i18n/localization"

import { PILLOW_CHECK_STEPS, PillowCheckDrawing } from "../illustrations/PillowCheckDrawing"
import { Column, Row } from "../Layout"
import { ListGroup } from "../List"
import { Text } from "../Text"

export function MeasuringSteps({ position }: { position: SleepPosition }) {
  const { t } = useLocalization()
  return (
    <ListGroup>
      {PILLOW_CHECK_STEPS.map((step, index) => (
        <Row key={step} gap="$lg" padding="$lg">
          <PillowCheckDrawing step={step} position={position} />
          <Column flex={1} gap="$xs">
            <Text preset="label">{t("fitTools.check.stepLabel", { step: index + 1 })}</Text>
            <Text preset="caption" color="$text">
              {t(`fitTools.check.steps.${step}`)}
            </Text>
          </Column>
        </Row>
      ))}
    </ListGroup>
  )
}
