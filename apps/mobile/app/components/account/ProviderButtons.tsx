import { PROVIDER_IDS } from "@loftline/api-contract"

import { useLocalization } from "@/i18n/localization"

import { Button } from "../Button"
import { Section } from "../Section"
import { PROVIDER_ICONS } from "./providerIcons"
import type { SignInForm } from "./useSignInForm"

export function ProviderButtons({ enabledIds, form }: { enabledIds: string[]; form: SignInForm }) {
  const { t } = useLocalization()
  const providerIds = PROVIDER_IDS.filter((id) => enabledIds.includes(id))
  if (providerIds.length === 0) return null
  return (
    <Section title={t("account.providers.title")}>
      {providerIds.map((id) => (
        <Button
          key={id}
          variant="secondary"
          icon={PROVIDER_ICONS[id]}
          label={t("account.providers.continueWith", {
            provider: t(`account.providers.name.${id}`),
          })}
          busy={form.pendingMethod === id}
          disabled={form.pendingMethod !== null}
          onPress={() => form.submitProvider(id)}
        />
      ))}
    </Section>
  )
}
