import { useLocalization } from "@/i18n/localization"
import { useAccountStore } from "@/stores/appStores"
import { useAnnouncement } from "@/utils/useAnnouncement"

import { Notice } from "../Notice"

export function SessionNotice() {
  const { t } = useLocalization()
  const notice = useAccountStore((state) => state.notice)
  const title = notice ? t(`account.notice.${notice}.title`) : undefined
  useAnnouncement(title)
  return notice && <Notice title={title} message={t(`account.notice.${notice}.message`)} />
}
