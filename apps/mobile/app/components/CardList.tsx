import { FlatList, type FlatListProps } from "react-native"

import { Column } from "./Layout"
import { SCREEN_PADDING } from "./Screen"

function CardSeparator() {
  return <Column paddingTop="$md" />
}

/** A virtualized list of cards that fills a `Screen` with `scrollable={false}`, keyed by `id`. */
export function CardList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      contentContainerStyle={SCREEN_PADDING}
      initialNumToRender={7}
      ItemSeparatorComponent={CardSeparator}

      windowSize={7}
      {...props}
    />
  )
}
