import { useLocalization } from "@/i18n/localization"

import { ActionRow, ListGroup } from "../List"

export function PhotoCheckEntry({ onOpen }: { onOpen(): void }) {
  const { t } = useLocalization()
  return (
    <ListGroup>
      <ActionRow title={t("photo.title")} onPress={onOpen} />
    </ListGroup>
  )
}
