import { ScreenHeader } from "../ScreenHeader"
import { StepIndicator } from "./StepIndicator"

interface StepHeaderProps {
  title: string
  step: number
  /** A step reopened from Results is not part of a sequence. */
  isEditing?: boolean
}

export function StepHeader({ title, step, isEditing }: StepHeaderProps) {
  return (
    <>
      <ScreenHeader title={title} />
      {!isEditing && <StepIndicator step={step} />}
    </>
  )
}
