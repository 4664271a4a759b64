import type { ComponentProps } from "react"

import { useAsyncAction } from "@/utils/useAsyncAction"

import { Button } from "./Button"
import { Dialog } from "./Dialog"
import { ErrorMessage } from "./ErrorMessage"

interface ConfirmDialogProps extends ComponentProps<typeof Dialog> {
  confirmLabel: string
  variant?: "primary" | "destructive"
  /** Shown when `onConfirm` rejects. The dialog then stays open for another attempt. */
  failureMessage?: string
  onConfirm(): Promise<void> | void
}

export function ConfirmDialog({
  confirmLabel,
  variant = "destructive",
  failureMessage,
  onConfirm,
  onDismiss,
  children,
  ...props
}: ConfirmDialogProps) {
  const { runAction, isPending, hasFailed } = useAsyncAction(onConfirm)
  return (
    // Dismissing cannot cancel a running action, and would hide its failure.
    <Dialog {...props} onDismiss={() => !isPending && onDismiss()}>
      {children}
      <ErrorMessage message={hasFailed ? failureMessage : null} />
      <Button variant={variant} label={confirmLabel} busy={isPending} onPress={runAction} />
    </Dialog>
  )
}
