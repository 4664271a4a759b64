import { type Backup, type BackupFailure, MAX_BACKUP_BYTES, parseBackupFile } from "./backupFile"
import type { PickTextFile } from "../sharing/filePicker"

export type PickBackupFailure = BackupFailure | "tooLarge" | "readFailed"

/** Resolves to `null` when the picker is cancelled, and never rejects. */
export async function pickBackup(
  pickTextFile: PickTextFile,
): Promise<{ backup: Backup } | { failure: PickBackupFailure } | null> {
  const file = await pickTextFile(MAX_BACKUP_BYTES).catch(
    () => ({ failure: "readFailed" }) as const,
  )
  return file && "text" in file ? parseBackupFile(file.text) : file
}
