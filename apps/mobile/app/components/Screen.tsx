import { useFocusEffect } from "@react-navigation/native"
import { type PropsWithChildren, type ReactNode, useCallback, useRef, useState } from "react"
import { type StyleProp, View, type ViewStyle } from "react-native"
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { SPACING } from "@/theme/metrics"

import { Column } from "./Layout"
import { ScreenHeader } from "./ScreenHeader"
import { ToastOutlet } from "./ToastOutlet"

/** The gutters of screen content; a list inside `scrollable={false}` applies them itself. */
export const SCREEN_PADDING: ViewStyle = {
  paddingBottom: SPACING.xl,
  paddingHorizontal: SPACING.xl,
  paddingTop: SPACING.sm,
}

const CONTENT_STYLE: StyleProp<ViewStyle> = [SCREEN_PADDING, { gap: SPACING.xl }]

type ScreenProps = ({ title: string } | { header: ReactNode }) & {
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode
  /** False when the child is a virtualized list. */
  scrollable?: boolean
  /** The content scrolls back to the top whenever this value changes. */
  scrollResetKey?: unknown
}

export function Screen({
  footer,
  scrollable = true,
  scrollResetKey,
  children,
  ...props
}: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const appliedResetKey = useRef(scrollResetKey)
  // A covered screen may be detached and unable to scroll, so the reset waits for the focus.
  useFocusEffect(
    useCallback(() => {
      if (appliedResetKey.current === scrollResetKey) return
      appliedResetKey.current = scrollResetKey
      scrollRef.current?.scrollTo({ y: 0, animated: false })
    }, [scrollResetKey]),
  )
  return (
    <Column
      role="main"
      flex={1}
      backgroundColor="$background"
      paddingTop={insets.top}
      paddingBottom={insets.bottom}
      paddingLeft={insets.left}
      paddingRight={insets.right}
    >
      {"header" in props ? props.header : <ScreenHeader title={props.title} />}
      {scrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          // The margin leaves room for the focused field's error message.
          bottomOffset={footerHeight + SPACING.xxxl}
          extraKeyboardSpace={-insets.bottom}
          contentContainerStyle={CONTENT_STYLE}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Column flex={1} minHeight={0}>
          {children}
        </Column>
      )}
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ToastOutlet />
        {footer ? (
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            <Column
              backgroundColor="$background"
              borderTopColor="$divider"
              borderTopWidth={1}
              gap="$sm"
              paddingHorizontal="$xl"
              paddingVertical="$md"
            >
              {footer}
            </Column>
          </View>
        ) : null}
      </KeyboardStickyView>
    </Column>
  )
}
