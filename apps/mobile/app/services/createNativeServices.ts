import { openURL } from "expo-linking"
import { Share } from "react-native"

import { createNativeAccountServices } from "./account/createNativeAccountServices"
import type { AppServices } from "./appServices"
import { createPortableServices } from "./createPortableServices"
import { NativeDatePicker } from "./datePicker/NativeDatePicker"
import { createNativePhotoServices } from "./photo/createNativePhotoServices"
import { nativeFileSharing } from "./sharing/nativeFileSharing"
import { pickNativeTextFile } from "./sharing/pickNativeTextFile"

export function createNativeServices(): AppServices {
  return {
    ...createPortableServices(),
    account: createNativeAccountServices(),
    photo: createNativePhotoServices(),
    fileSharing: nativeFileSharing,
    pickTextFile: pickNativeTextFile,
    DatePicker: NativeDatePicker,
    // expo-sharing shares files only.
    shareText: (message) => Share.share({ message }),
    openUrl: openURL,
  }
}
