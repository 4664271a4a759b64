import type { User } from "@loftline/api-contract"
import type { Icon } from "phosphor-react-native"
import { AppleLogoIcon } from "phosphor-react-native/src/icons/AppleLogo"
import { GoogleLogoIcon } from "phosphor-react-native/src/icons/GoogleLogo"
import { UserCircleIcon } from "phosphor-react-native/src/icons/UserCircle"
import { WindowsLogoIcon } from "phosphor-react-native/src/icons/WindowsLogo"

export const PROVIDER_ICONS: Record<User["provider"], Icon> = {
  apple: AppleLogoIcon,
  google: GoogleLogoIcon,
  microsoft: WindowsLogoIcon,
  email: UserCircleIcon,
}
