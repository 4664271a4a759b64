import { type PickTextFile, readPickedFile } from "@/services/sharing/filePicker"

export const pickBrowserTextFile: PickTextFile = async (maxBytes) => {
  const input = Object.assign(document.createElement("input"), { type: "file" })
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve
    input.click()
  })
  const file = input.files?.[0]
  return file ? readPickedFile(file, maxBytes) : null
}
