import type { SavedFit } from "@loftline/fit-engine"
import { MoonStarsIcon } from "phosphor-react-native/src/icons/MoonStars"

import { useLocalization } from "@/i18n/localization"
import { useAppNavigation } from "@/navigators/routes"
import { useFollowUps } from "@/stores/appStores"

import { FollowUpInsights } from "./FollowUpInsights"
import { ActionRow, ListGroup } from "../List"
import { Notice } from "../Notice"
import { Section } from "../Section"
import { FollowUpCard } from "./FollowUpCard"

const PREVIEW_COUNT = 3

/** The latest follow-ups of a fit, with a link to the virtualized list of all of them. */
export function FollowUpsSection({ fit }: { fit: SavedFit }) {
  const navigation = useAppNavigation()
  const { t } = useLocalization()
  const followUps = useFollowUps(fit.id)
  return (
    <Section title={t("followUps.title")}>
      {followUps.length === 0 && (
        <Notice
          icon={MoonStarsIcon}
          title={t("followUps.emptyTitle")}
          message={t("followUps.emptyBody")}
        />
      )}
      <FollowUpInsights assessment={fit.assessment} followUps={followUps} />
      {followUps.slice(0, PREVIEW_COUNT).map((followUp) => (
        <FollowUpCard key={followUp.id} followUp={followUp} />
      ))}
      {followUps.length > PREVIEW_COUNT && (
        <ListGroup>
          <ActionRow
            title={t("followUps.showAll", { count: followUps.length })}
            onPress={() => navigation.navigate("FollowUps", { fitId: fit.id })}
          />
        </ListGroup>
      )}
    </Section>
  )
}
