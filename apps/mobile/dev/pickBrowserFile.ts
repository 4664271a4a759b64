/** `attributes` are set on the file input. Resolves to `undefined` when the user cancels. */
export async function pickBrowserFile(
  attributes: Record<string, string> = {},
): Promise<File | undefined> {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true })
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value)
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve
    document.body.appendChild(input).click()
  })
  input.remove()
  return input.files?.[0]
}
