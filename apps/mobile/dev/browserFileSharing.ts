import type { FileSharing } from "@/services/sharing/fileSharing"

export async function downloadFile(fileName: string, contents: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([contents]))
  Object.assign(document.createElement("a"), { download: fileName, href }).click()
  URL.revokeObjectURL(href)
}

/** A download stands in for the share sheet, and leaves no copy to delete. */
export const browserFileSharing: FileSharing = {
  shareJsonFile: downloadFile,
  deleteSharedFiles: async () => undefined,
}
