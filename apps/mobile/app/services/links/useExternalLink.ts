import { useState } from "react"

import { useLocalization } from "@/i18n/localization"

import { useServices } from "../servicesContext"
import { type LinkFailure, openExternalLink } from "./openExternalLink"

export function useExternalLink() {
  const services = useServices()
  const { t } = useLocalization()
  const [failure, setFailure] = useState<LinkFailure | null>(null)

  async function openLink(url: string) {
    setFailure(null)
    setFailure(await openExternalLink(services, url))
  }

  return { openLink, linkError: failure && t(`common.linkFailure.${failure}`) }
}
