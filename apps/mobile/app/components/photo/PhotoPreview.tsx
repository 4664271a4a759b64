import { Image } from "expo-image"
import { StyleSheet, View } from "react-native"

import { useLocalization } from "@/i18n/localization"

import { BodyFigure } from "./BodyFigure"
import { LandmarkOverlay } from "./LandmarkOverlay"
import type { PhotoSlot } from "./usePhotoSlot"
import { LineDrawing } from "../illustrations/LineDrawing"
import { Column } from "../Layout"

/** The photo with its landmarks, or a drawing of the pose until there is one. */
export function PhotoPreview({ slot: { view, state } }: { slot: PhotoSlot }) {
  const { t } = useLocalization()
  return (
    <Column backgroundColor="$raised" borderRadius="$field" overflow="hidden">
      {"preview" in state ? (
        <View
          accessible
          role="img"
          aria-label={t("photo.previewLabel", { view: t(`photo.view.${view}`) })}
          style={styles.frame}
        >
          <Image
            accessibilityLabel=""
            cachePolicy="none"
            contentFit="contain"
            source={state.preview}
            style={StyleSheet.absoluteFill}
          />
          {state.status === "analyzed" && <LandmarkOverlay analysis={state.analysis} />}
        </View>
      ) : (
        <LineDrawing canvas={[96, 128]} width={72} strokeWidth={1.8}>
          <BodyFigure view={view} transform="translate(48 14)" />
        </LineDrawing>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({ frame: { height: 176, width: 132 } })
