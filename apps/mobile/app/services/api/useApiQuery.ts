import { useEffect, useState } from "react"

import type { ApiResult } from "./apiResult"

/**
 * Calls `loadData` on mount, when it changes and on `reload`, so it must be memoized. `result` is
 * `null` while loading. Nothing is cached, so one account never sees another's data.
 */
export function useApiQuery<Data>(loadData: () => Promise<ApiResult<Data>>) {
  const [settled, setSettled] = useState<{ source: typeof loadData; result: ApiResult<Data> }>()
  const result = settled?.source === loadData ? settled.result : null

  useEffect(() => {
    if (result) return
    let isCurrent = true
    void loadData().then((loaded) => isCurrent && setSettled({ source: loadData, result: loaded }))
    return () => {
      isCurrent = false
    }
  }, [loadData, result])

  return { result, reload: () => setSettled(undefined) }
}
