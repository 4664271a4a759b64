import type { SavedFit } from "@loftline/fit-engine"
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple"
import { TrashIcon } from "phosphor-react-native/src/icons/Trash"
import { memo } from "react"

import { useLocalization } from "@/i18n/localization"
import { useAppNavigation } from "@/navigators/routes"

import { IconButton } from "../Button"
import { Card, Column } from "../Layout"
import { listStyles } from "../List"
import { Text } from "../Text"
import { Touchable } from "../Touchable"
import { useFitSummary } from "./useFitSummary"

interface FitCardProps {
  fit: SavedFit
  onRename(fit: SavedFit): void
  onDelete(fit: SavedFit): void
}

export const FitCard = memo(function FitCard({ fit, onRename, onDelete }: FitCardProps) {
  const navigation = useAppNavigation()
  const { t, lengthSymbol, formatRangeValue } = useLocalization()
  const { name, target, caption, spokenLabel } = useFitSummary(fit)
  return (
    <Card flexDirection="row" gap={0} padding={0}>
      <Touchable
        role="button"
        label={spokenLabel}
        testID="fit-card"
        onPress={() => navigation.navigate("SavedFit", { fitId: fit.id })}
        style={[listStyles.row, { flex: 1, paddingRight: 0 }]}
      >
        <Column flex={1} gap="$xs" paddingVertical="$xs">
          <Text preset="label" color={`$${target.position}`}>
            {t(`results.heroLabel.${target.position}`)}
          </Text>
          <Text preset="headline">
            {formatRangeValue(target)}
            <Text preset="secondary" lineHeight={38} letterSpacing={0}>{` ${lengthSymbol}`}</Text>
          </Text>
          <Text preset="strong">{name}</Text>
          <Text preset="caption">{caption}</Text>
        </Column>
      </Touchable>
      <Column justifyContent="space-between" padding="$xs">
        <IconButton
          icon={PencilSimpleIcon}
          label={t("savedFits.actionOnFit", { action: t("savedFits.rename.action"), name })}
          muted
          onPress={() => onRename(fit)}
        />
        <IconButton
          icon={TrashIcon}
          label={t("savedFits.actionOnFit", { action: t("savedFits.delete.action"), name })}
          muted
          onPress={() => onDelete(fit)}
        />
      </Column>
    </Card>
  )
})
