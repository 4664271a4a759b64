import { ROUTES } from "@loftline/api-contract"
import { useCallback, useRef } from "react"

import { useLocalization } from "@/i18n/localization"
import { useApiQuery } from "@/services/api/useApiQuery"
import { useAccountStore } from "@/stores/appStores"

import { Button } from "../Button"
import { ErrorMessage } from "../ErrorMessage"
import { Column, Row } from "../Layout"
import { LoadingState } from "../QueryStates"
import { Screen } from "../Screen"
import { ConnectionNotice } from "./ConnectionNotice"
import { CredentialFields, type CredentialFieldsHandle } from "./CredentialFields"
import { Introduction } from "./Introduction"
import { ProviderButtons } from "./ProviderButtons"
import { SessionNotice } from "./SessionNotice"
import { TextButton } from "./TextButton"
import { useSignInForm } from "./useSignInForm"

const OTHER_MODES = {
  signIn: ["signUp", "recover"],
  signUp: ["signIn"],
  recover: ["signIn"],
} as const

export function SignInView() {
  const { t } = useLocalization()
  const fieldsRef = useRef<CredentialFieldsHandle>(null)
  const form = useSignInForm((name) => fieldsRef.current?.focusField(name))
  const sendRequest = useAccountStore((state) => state.sendRequest)
  const providers = useApiQuery(useCallback(() => sendRequest(ROUTES.listProviders), [sendRequest]))
  const { mode, errors, pendingMethod } = form

  function retryConnection() {
    form.clearErrors()
    providers.reload()
  }

  return (
    <Screen
      title={t("account.title")}
      scrollResetKey={[mode, errors.form, errors.isOffline].join()}
      footer={
        <Button
          label={t(`account.submit.${mode}`)}
          busy={pendingMethod === "email"}
          disabled={pendingMethod !== null}
          onPress={form.submitEmail}
        />
      }
    >
      <SessionNotice />
      {(errors.isOffline || providers.result?.ok === false) && (
        <ConnectionNotice action="signIn">
          <Button variant="secondary" label={t("common.retry")} onPress={retryConnection} />
        </ConnectionNotice>
      )}
      <Introduction
        heading={t(`account.heading.${mode}`)}
        message={t(`account.introduction.${mode}`)}
      />
      <ErrorMessage message={errors.form} />
      <Column gap="$xs">
        <CredentialFields form={form} ref={fieldsRef} />
        <Row columnGap="$lg" flexWrap="wrap" justifyContent="space-between">
          {OTHER_MODES[mode].map((otherMode) => (
            <TextButton
              key={otherMode}
              label={t(`account.switchTo.${otherMode}`)}
              disabled={pendingMethod !== null}
              onPress={() => form.changeMode(otherMode)}
            />
          ))}
        </Row>
      </Column>
      {mode !== "recover" && !providers.result && (
        <LoadingState label={t("account.providers.loading")} />
      )}
      {mode !== "recover" && providers.result?.ok && (
        <ProviderButtons enabledIds={providers.result.data.providers} form={form} />
      )}
    </Screen>
  )
}
