import { PASSWORD_LENGTH } from "@loftline/api-contract"
import { EyeIcon } from "phosphor-react-native/src/icons/Eye"
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash"
import { type Ref, useImperativeHandle, useRef, useState } from "react"

import { useLocalization } from "@/i18n/localization"

import { IconButton } from "../Button"
import { Column } from "../Layout"
import { type InputHandle, TextField } from "../TextField"
import type { FieldName, SignInForm } from "./useSignInForm"

export interface CredentialFieldsHandle {
  focusField(name: FieldName): void
}

interface CredentialFieldsProps {
  form: SignInForm
  ref: Ref<CredentialFieldsHandle>
}

export function CredentialFields({ form, ref }: CredentialFieldsProps) {
  const { t } = useLocalization()
  const [isPasswordVisible, setIsPasswordVisible] = useState(false)
  const emailRef = useRef<InputHandle>(null)
  const recoveryCodeRef = useRef<InputHandle>(null)
  const passwordRef = useRef<InputHandle>(null)
  const isRecovery = form.mode === "recover"
  const isNewPassword = form.mode !== "signIn"

  function focusField(name: FieldName) {
    const inputRefs = { email: emailRef, recoveryCode: recoveryCodeRef, password: passwordRef }
    inputRefs[name].current?.focus()
  }
  useImperativeHandle(ref, () => ({ focusField }))

  const getFieldProps = (name: FieldName) => ({
    value: form.values[name],
    error: form.errors[name],
    onChangeText: (text: string) => form.changeValue(name, text),
    autoCorrect: false,
    submitBehavior: "submit" as const,
  })

  return (
    <Column gap="$lg">
      <TextField
        {...getFieldProps("email")}
        ref={emailRef}
        label={t("account.field.email")}
        autoCapitalize="none"
        autoComplete="email"
        textContentType="username"
        inputMode="email"
        enterKeyHint="next"
        onSubmitEditing={() => focusField(isRecovery ? "recoveryCode" : "password")}
      />
      {isRecovery && (
        <TextField
          {...getFieldProps("recoveryCode")}
          ref={recoveryCodeRef}
          label={t("account.field.recoveryCode")}
          autoCapitalize="characters"
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => focusField("password")}
        />
      )}
      <TextField
        {...getFieldProps("password")}
        ref={passwordRef}
        label={t(isRecovery ? "account.field.newPassword" : "account.field.password")}
        hint={
          isNewPassword && !form.errors.password
            ? t("account.passwordHint", PASSWORD_LENGTH)
            : undefined
        }
        autoCapitalize="none"
        autoComplete={isNewPassword ? "new-password" : "current-password"}
        secureTextEntry={!isPasswordVisible}
        enterKeyHint="go"
        onSubmitEditing={form.submitEmail}
        accessory={
          <IconButton
            icon={isPasswordVisible ? EyeSlashIcon : EyeIcon}
            label={t(isPasswordVisible ? "account.hidePassword" : "account.showPassword")}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </Column>
  )
}
