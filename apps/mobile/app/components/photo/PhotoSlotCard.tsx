import { CameraIcon } from "phosphor-react-native/src/icons/Camera"
import { useWindowDimensions } from "react-native"

import { useLocalization } from "@/i18n/localization"
import { useAnnouncement } from "@/utils/useAnnouncement"

import { PhotoPreview } from "./PhotoPreview"
import { PhotoStatus } from "./PhotoStatus"
import type { PhotoSlot } from "./usePhotoSlot"
import { Button } from "../Button"
import { Card, Column, Row } from "../Layout"
import { Section } from "../Section"
import { Text } from "../Text"

/** With less room than this beside the preview, the status moves below it. */
const MIN_STATUS_WIDTH = 140

export function PhotoSlotCard({ slot }: { slot: PhotoSlot }) {
  const { t } = useLocalization()
  const { fontScale } = useWindowDimensions()
  const title = t(`photo.view.${slot.view}`)
  const cameraLabel = t(slot.state.status === "empty" ? "photo.take" : "photo.retake")
  const notice = slot.pickerNotice && t(`photo.pickerNotice.${slot.pickerNotice}`)
  useAnnouncement(notice)
  return (
    <Section title={title}>
      <Card paddingBottom="$xs" testID={`photo-${slot.view}`}>
        <Row flexWrap="wrap" gap="$lg" justifyContent="center">
          <PhotoPreview slot={slot} />
          <Column flexBasis={MIN_STATUS_WIDTH * fontScale} flexGrow={1} flexShrink={1}>
            <PhotoStatus slot={slot} />
          </Column>
        </Row>
        {notice ? (
          <Text preset="captionStrong" role="alert">
            {notice}
          </Text>
        ) : null}
        <Column>
          <Button
            variant="secondary"
            icon={CameraIcon}
            label={cameraLabel}
            spokenLabel={`${cameraLabel}. ${title}`}
            onPress={() => slot.addPhoto("camera")}
          />
          <Button
            variant="plain"
            label={t("photo.pick")}
            spokenLabel={`${t("photo.pick")}. ${title}`}
            onPress={() => slot.addPhoto("gallery")}
          />
        </Column>
      </Card>
    </Section>
  )
}
