import { joinMatches, type SavedFit } from "@loftline/fit-engine"
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight"

import { useLocalization } from "@/i18n/localization"
import { useAppNavigation } from "@/navigators/routes"
import { RADII } from "@/theme/metrics"
import { usePalette } from "@/theme/ThemeProvider"

import { FollowUpInvitation } from "./FollowUpInvitation"
import { Column, Divider, Row } from "../Layout"
import { ListGroup } from "../List"
import { EstimateHero } from "../results/EstimateHero"
import { MatchRow } from "../results/MatchRow"
import { useFitSummary } from "../savedFits/useFitSummary"
import { Section } from "../Section"
import { Text } from "../Text"
import { Touchable } from "../Touchable"

export function RecentFit({ fit }: { fit: SavedFit }) {
  const navigation = useAppNavigation()
  const { t } = useLocalization()
  const palette = usePalette()
  const { name, caption, spokenLabel } = useFitSummary(fit)
  const [topMatch] = joinMatches(fit.result.matches, fit.products)
  return (
    <>
      <Section title={t("home.recentFit")}>
        <Touchable
          role="button"
          label={spokenLabel}
          testID="recent-fit"
          onPress={() => navigation.navigate("SavedFit", { fitId: fit.id })}
          style={{ borderRadius: RADII.panel }}
        >
          {/* The button's label covers the hero, which would be a second TalkBack stop. */}
          <Column aria-hidden>
            <EstimateHero snapshot={fit}>
              <Divider marginVertical="$sm" />
              <Row gap="$md">
                <Column flex={1}>
                  <Text preset="strong">{name}</Text>
                  <Text preset="caption">{caption}</Text>
                </Column>
                <CaretRightIcon color={palette.secondaryText} size={18} />
              </Row>
            </EstimateHero>
          </Column>
        </Touchable>
        <FollowUpInvitation fit={fit} />
      </Section>
      {topMatch && (
        <Section title={t("home.topMatch")}>
          <ListGroup>
            <MatchRow rank={1} snapshot={fit} {...topMatch} />
          </ListGroup>
        </Section>
      )}
    </>
  )
}
