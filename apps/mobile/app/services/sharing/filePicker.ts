export type PickedFile = { text: string } | { failure: "tooLarge" }

/** Resolves to `null` when cancelled. A file over `maxBytes` is not read. */
export type PickTextFile = (maxBytes: number) => Promise<PickedFile | null>

export async function readPickedFile(
  file: Pick<Blob, "size" | "text">,
  maxBytes: number,
): Promise<PickedFile> {
  return file.size > maxBytes ? { failure: "tooLarge" } : { text: await file.text() }
}
