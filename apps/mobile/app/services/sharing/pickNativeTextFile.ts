import { File } from "expo-file-system"
import { Platform } from "react-native"

import { type PickTextFile, readPickedFile } from "./filePicker"

export const pickNativeTextFile: PickTextFile = async (maxBytes) => {
  // No MIME type filter: mail and messaging apps save JSON under other types.
  const { result: file } = await File.pickFileAsync({ mimeTypes: "*/*" })
  if (!file) return null
  try {
    return await readPickedFile(file, maxBytes)
  } finally {
    // iOS returns a temporary copy. Android returns the user's own document, which must stay.
    if (Platform.OS === "ios") file.delete()
  }
}
