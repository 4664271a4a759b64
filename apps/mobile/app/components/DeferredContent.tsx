import { Children, type PropsWithChildren, startTransition, useEffect, useState } from "react"

/** Mounts its children from the top down, one per background render, after the first paint. */
export function DeferredContent({ children }: PropsWithChildren) {
  const [mountedCount, setMountedCount] = useState(0)
  const childCount = Children.count(children)
  useEffect(() => {
    if (mountedCount < childCount) startTransition(() => setMountedCount(mountedCount + 1))
  }, [mountedCount, childCount])
  return Children.map(children, (child, index) => index < mountedCount && child)
}
