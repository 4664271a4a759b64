import { type PickTextFile, readPickedFile } from "@/services/sharing/filePicker"

import { pickBrowserFile } from "./pickBrowserFile"

export const pickBrowserTextFile: PickTextFile = async (maxBytes) => {
  const file = await pickBrowserFile()
  return file ? readPickedFile(file, maxBytes) : null
}
