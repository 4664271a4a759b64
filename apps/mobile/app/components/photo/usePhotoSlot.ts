import { findPhotoProblem, type PhotoView } from "@loftline/photo-engine"
import { useEffect, useRef, useState } from "react"

import { checkPhoto, type PhotoState } from "@/services/photo/checkPhoto"
import type { PhotoSource } from "@/services/photo/photoServices"
import { useServices } from "@/services/servicesContext"

/** Why the last request produced no photo. The previous photo, if any, remains. */
type PickerNotice = "cancelled" | "cameraDenied" | `${PhotoSource}Failed`

export type PhotoSlot = ReturnType<typeof usePhotoSlot>

/** One view's photo. It lives only in component state, so leaving the screen drops it. */
export function usePhotoSlot(view: PhotoView, heightCm: number) {
  const services = useServices().photo
  const [state, setState] = useState<PhotoState>({ status: "empty" })
  const [pickerNotice, setPickerNotice] = useState<PickerNotice | null>(null)
  const activeCheck = useRef<AbortController>(null)
  const isMounted = useRef(false)

  useEffect(() => {
    isMounted.current = true
    services.isCameraDenied().then(
      (isDenied) => isDenied && setPickerNotice("cameraDenied"),
      () => setPickerNotice("cameraFailed"),
    )
    return () => {
      isMounted.current = false
      activeCheck.current?.abort()
    }
  }, [services])

  async function requestPhoto(source: PhotoSource): Promise<{ uri: string } | PickerNotice> {
    try {
      if (source === "camera" && !(await services.requestCameraAccess())) return "cameraDenied"
      const uri = await services.pickPhoto(source)
      return uri ? { uri } : "cancelled"
    } catch {
      return `${source}Failed`
    }
  }

  async function addPhoto(source: PhotoSource) {
    setPickerNotice(null)
    const result = await requestPhoto(source)
    if (typeof result === "string") return setPickerNotice(result)
    if (!isMounted.current) return services.deleteTemporaryCopy(result.uri)
    activeCheck.current?.abort()
    activeCheck.current = new AbortController()
    await checkPhoto(services, result.uri, activeCheck.current.signal, setState)
  }

  function clearPhoto() {
    activeCheck.current?.abort()
    setState({ status: "empty" })
  }

  const analysis = state.status === "analyzed" ? state.analysis : null
  const problem = analysis && findPhotoProblem(analysis, view, heightCm)
  const passedAnalysis = problem ? null : analysis
  return { view, state, pickerNotice, problem, passedAnalysis, addPhoto, clearPhoto }
}
