import { type PropsWithChildren, useDeferredValue } from "react"

/** Mounts content that starts below the fold in a background render, after the first paint. */
export function DeferredContent({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null
}
