export interface FileSharing {
  /** Resolves when the share sheet closes; neither platform reports whether the user cancelled. */
  shareJsonFile(fileName: string, json: string): Promise<void>
  /** Deletes the copies that `shareJsonFile` left for the receiving app to read. */
  deleteSharedFiles(): Promise<void>
}
