import {
  type EmailAuthRequest,
  emailAuthRequestSchema,
  PASSWORD_LENGTH,
  type ProviderId,
  RECOVERY_CODE_LENGTH,
} from "@loftline/api-contract"
import { useState } from "react"
import { Keyboard } from "react-native"

import { useLocalization } from "@/i18n/localization"
import type { SignInFailure } from "@/services/account/authorizeWithProvider"
import { useAccountStore } from "@/stores/appStores"

type Mode = EmailAuthRequest["mode"]
export type FieldName = "email" | "recoveryCode" | "password"
export type SignInForm = ReturnType<typeof useSignInForm>

interface FormErrors extends Partial<Record<FieldName | "form", string>> {
  isOffline?: boolean
}

export function useSignInForm(focusField: (name: FieldName) => void) {
  const { t } = useLocalization()
  const signInWithEmail = useAccountStore((state) => state.signInWithEmail)
  const signInWithProvider = useAccountStore((state) => state.signInWithProvider)
  const [mode, setMode] = useState<Mode>("signIn")
  const [values, setValues] = useState({ email: "", recoveryCode: "", password: "" })
  const [errors, setErrors] = useState<FormErrors>({})
  const [pendingMethod, setPendingMethod] = useState<ProviderId | "email" | null>(null)

  function describeInvalidField(name: FieldName): string {
    if (name === "email") return t("account.invalid.email")
    if (name === "recoveryCode") {
      return t("account.invalid.recoveryCode", { length: RECOVERY_CODE_LENGTH })
    }
    return mode === "signIn"
      ? t("account.invalid.password")
      : t("account.invalid.newPassword", PASSWORD_LENGTH)
  }

  function describeFailure(failure: SignInFailure | null, defaultMessage: string): FormErrors {
    switch (failure) {
      case null:
      case "cancelled":
        return {}
      case "connection":
      case "serviceUnavailable":
        return { isOffline: true }
      case "emailTaken":
        return { email: t(`account.failure.${failure}`) }
      case "invalidRecoveryCode":
        return { recoveryCode: t(`account.failure.${failure}`) }
      case "invalidCredentials":
      case "passwordTooCommon":
        return { password: t(`account.failure.${failure}`) }
      case "rateLimited":
        return { form: t(`account.failure.${failure}`) }
      default:
        return { form: defaultMessage }
    }
  }

  function showErrors(newErrors: FormErrors) {
    setErrors(newErrors)
    const firstInvalidName = (Object.keys(values) as FieldName[]).find((name) => newErrors[name])
    if (firstInvalidName) focusField(firstInvalidName)
  }

  async function runSignIn(
    method: ProviderId | "email",
    signIn: () => Promise<SignInFailure | null>,
  ) {
    if (pendingMethod) return
    Keyboard.dismiss()
    setErrors({})
    setPendingMethod(method)
    const failure = await signIn()
    setPendingMethod(null)
    const provider = t(`account.providers.name.${method}`)
    showErrors(describeFailure(failure, t("account.failure.provider", { provider })))
  }

  function submitEmail() {
    const { data: request, error } = emailAuthRequestSchema.safeParse({ mode, ...values })
    if (request) return runSignIn("email", () => signInWithEmail(request))
    const invalidNames = error.issues.map((issue) => issue.path[0] as FieldName)
    showErrors(Object.fromEntries(invalidNames.map((name) => [name, describeInvalidField(name)])))
  }

  return {
    mode,
    values,
    errors,
    pendingMethod,
    submitEmail,
    submitProvider: (id: ProviderId) => runSignIn(id, () => signInWithProvider(id)),
    clearErrors: () => setErrors({}),
    changeMode(newMode: Mode) {
      setMode(newMode)
      setErrors({})
      // A rejected guess must not become the new password unnoticed.
      if (newMode === "recover") setValues((current) => ({ ...current, password: "" }))
    },
    changeValue(name: FieldName, value: string) {
      setValues((current) => ({ ...current, [name]: value }))
      setErrors((current) => ({ ...current, [name]: undefined }))
    },
  }
}
