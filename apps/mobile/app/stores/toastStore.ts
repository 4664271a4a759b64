import { createStore } from "zustand"

interface Toast {
  message: string
  tone: "success" | "error"
}

export interface ToastState {
  toast: Toast | null
  showToast(message: string, tone?: Toast["tone"]): void
  dismissToast(): void
}

export function createToastStore() {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (message, tone = "success") => set({ toast: { message, tone } }),
    dismissToast: () => set({ toast: null }),
  }))
}
