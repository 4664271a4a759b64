import { useLocalization } from "@/i18n/localization"
import { type Backup, MAX_BACKUP_MEGABYTES } from "@/services/backup/backupFile"
import type { PickBackupFailure } from "@/services/backup/pickBackup"
import { countRecords, type RestorePlan } from "@/services/backup/restorePlan"
import { useSavedFitsStore, useToastStore } from "@/stores/appStores"

import { ConfirmDialog } from "../ConfirmDialog"
import { Dialog } from "../Dialog"
import { ListGroup, ValueRow } from "../List"
import { Text } from "../Text"

export type RestorePreview = { backup: Backup; plan: RestorePlan } | { failure: PickBackupFailure }

export function RestoreDialog({ preview, onClose }: { preview: RestorePreview; onClose(): void }) {
  const { t, formatDate } = useLocalization()
  const restoreBackup = useSavedFitsStore((state) => state.restoreBackup)
  const showToast = useToastStore((state) => state.showToast)

  if ("failure" in preview) {
    const cause = t(`storage.restore.failure.${preview.failure}`, {
      megabytes: MAX_BACKUP_MEGABYTES,
    })
    return (
      <Dialog
        title={t("storage.restore.failureTitle")}
        message={`${cause}\n\n${t("storage.restore.unchanged")}`}
        dismissLabel={t("common.close")}
        onDismiss={onClose}
      />
    )
  }

  const { backup, plan } = preview
  const date = formatDate(backup.createdAt)

  if (countRecords(plan, "added") + countRecords(plan, "updated") === 0) {
    return (
      <Dialog
        title={t("storage.restore.noChangesTitle")}
        message={t("storage.restore.noChangesMessage", { date })}
        dismissLabel={t("common.close")}
        onDismiss={onClose}
      >
        <RestoreCounts plan={plan} />
      </Dialog>
    )
  }

  async function handleConfirm() {
    await restoreBackup(backup)
    showToast(t("storage.restore.done"))
    onClose()
  }

  return (
    <ConfirmDialog
      title={t("storage.restore.title")}
      message={t("storage.restore.message", { date })}
      variant="primary"
      confirmLabel={t("storage.restore.confirm")}
      failureMessage={t("storage.restore.interrupted")}
      onConfirm={handleConfirm}
      onDismiss={onClose}
    >
      <RestoreCounts plan={plan} />
    </ConfirmDialog>
  )
}

function RestoreCounts({ plan }: { plan: RestorePlan }) {
  const { t } = useLocalization()
  const blockedCount = countRecords(plan, "blocked")
  const counts = [
    ["addedFits", plan.fits.added.length],
    ["addedFollowUps", plan.followUps.added.length],
    ["updatedFits", plan.fits.updated.length],
    ["updatedFollowUps", plan.followUps.updated.length],
    ["unchanged", countRecords(plan, "unchanged")],
    ["blocked", blockedCount],
  ] as const
  return (
    <>
      <ListGroup>
        {counts.map(
          ([kind, count]) =>
            count > 0 && (
              <ValueRow
                key={kind}
                title={t(`storage.restore.count.${kind}`)}
                value={String(count)}
              />
            ),
        )}
      </ListGroup>
      {blockedCount > 0 && <Text preset="caption">{t("storage.restore.blockedHint")}</Text>}
    </>
  )
}
