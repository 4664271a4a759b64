import { useRef, useState } from "react"

/** Tracks one run of `action` at a time; a call during a run is ignored. */
export function useAsyncAction(action: () => Promise<void> | void) {
  const [status, setStatus] = useState<"idle" | "pending" | "failed">("idle")
  const isRunning = useRef(false)

  async function runAction() {
    if (isRunning.current) return
    isRunning.current = true
    setStatus("pending")
    try {
      await action()
      setStatus("idle")
    } catch {
      setStatus("failed")
    }
    isRunning.current = false
  }

  return { runAction, isPending: status === "pending", hasFailed: status === "failed" }
}
