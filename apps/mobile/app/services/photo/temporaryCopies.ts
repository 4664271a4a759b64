import { File, Paths } from "expo-file-system"

import { deleteCacheDirectory } from "../deleteCacheDirectory"

/** Where expo-image-picker and expo-image-manipulator write. */
const CACHE_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"]

function attemptDeletion(deleteFiles: () => void): void {
  try {
    deleteFiles()
  } catch {
    // A file system error must not fail the launch or the check. The next launch deletes the files.
  }
}

/** Ignores a `uri` outside the app's cache, which would be the user's own file. */
export function deleteTemporaryCopy(uri: string): void {
  attemptDeletion(() => {
    const file = new File(uri)
    if (file.uri.startsWith(Paths.cache.uri)) file.delete()
  })
}

export function deleteAllTemporaryCopies(): void {
  for (const name of CACHE_DIRECTORY_NAMES) attemptDeletion(() => deleteCacheDirectory(name))
}
