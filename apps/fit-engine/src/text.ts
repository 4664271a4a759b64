/** Counts code points after composition, so that "é" and "😴" are one character each. */
export function countCharacters(text: string): number {
  return [...text.normalize("NFC")].length
}

export type TextError = "required" | "tooLong"

/** Spaces around `text` do not count. */
export function validateRequiredText(text: string, maxLength: number): TextError | undefined {
  const characterCount = countCharacters(text.trim())
  if (characterCount === 0) return "required"
  return characterCount > maxLength ? "tooLong" : undefined
}
