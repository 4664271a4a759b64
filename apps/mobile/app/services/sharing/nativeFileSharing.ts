import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"

import { deleteCacheDirectory } from "../deleteCacheDirectory"
import type { FileSharing } from "./fileSharing"

const DIRECTORY_NAME = "SharedFiles"

export const nativeFileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, DIRECTORY_NAME, fileName)
    file.create({ intermediates: true, overwrite: true })
    file.write(json)
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" })
  },
  deleteSharedFiles: async () => deleteCacheDirectory(DIRECTORY_NAME),
}
