import { MoonStarsIcon } from "phosphor-react-native/src/icons/MoonStars"

import { useLocalization } from "@/i18n/localization"
import { useAppNavigation } from "@/navigators/routes"
import { useFollowUps } from "@/stores/appStores"

import { ActionRow, ListGroup } from "../List"
import { Notice } from "../Notice"
import { Section } from "../Section"
import { FollowUpCard } from "./FollowUpCard"

const PREVIEW_COUNT = 3

/** The latest follow-ups of a fit, with a link to the virtualized list of all of them. */
export function FollowUpsSection({ fitId }: { fitId: string }) {
  const navigation = useAppNavigation()
  const { t } = useLocalization()
  const followUps = useFollowUps(fitId)
  return (
    <Section title={t("followUps.title")}>
      {followUps.length === 0 && (
        <Notice
          icon={MoonStarsIcon}
          title={t("followUps.emptyTitle")}
          message={t("followUps.emptyBody")}
        />
      )}
      {followUps.slice(0, PREVIEW_COUNT).map((followUp) => (
        <FollowUpCard key={followUp.id} followUp={followUp} />
      ))}
      {followUps.length > PREVIEW_COUNT && (
        <ListGroup>
          <ActionRow
            title={t("followUps.showAll", { count: followUps.length })}
            onPress={() => navigation.navigate("FollowUps", { fitId })}
          />
        </ListGroup>
      )}
    </Section>
  )
}
