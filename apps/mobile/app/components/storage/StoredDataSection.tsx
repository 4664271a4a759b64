import { useLocalization } from "@/i18n/localization"

import { ListGroup } from "../List"
import { Section } from "../Section"
import { BackupRow } from "./BackupRow"
import { EraseRow } from "./EraseRow"
import { RestoreRow } from "./RestoreRow"
import { UnreadableDataNotice } from "./UnreadableDataNotice"

export function StoredDataSection() {
  const { t } = useLocalization()
  return (
    <Section title={t("storage.title")} hint={t("storage.hint")}>
      <UnreadableDataNotice />
      <ListGroup>
        <BackupRow />
        <RestoreRow />
        <EraseRow />
      </ListGroup>
    </Section>
  )
}
