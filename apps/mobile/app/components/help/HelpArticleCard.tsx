import type { HelpArticle } from "@loftline/api-contract"
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown"
import { CaretUpIcon } from "phosphor-react-native/src/icons/CaretUp"
import { useState } from "react"

import { usePalette } from "@/theme/ThemeProvider"

import { Column } from "../Layout"
import { ListGroup, listStyles } from "../List"
import { Text } from "../Text"
import { Touchable } from "../Touchable"

export function HelpArticleCard({ article }: { article: HelpArticle }) {
  const [isExpanded, setIsExpanded] = useState(false)
  const CaretIcon = isExpanded ? CaretUpIcon : CaretDownIcon
  return (
    <ListGroup>
      <Touchable
        role="button"
        label={`${article.title}. ${article.summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={listStyles.row}
      >
        <Column flex={1} gap="$xs" paddingVertical="$xs">
          <Text preset="strong">{article.title}</Text>
          <Text preset="caption">{article.summary}</Text>
        </Column>
        <CaretIcon color={usePalette().secondaryText} size={18} />
      </Touchable>
      {isExpanded && (
        <Column gap="$xl" padding="$lg">
          {article.sections.map(({ heading, body }) => (
            <Column key={heading} gap="$sm">
              <Text preset="label" role="heading" aria-level={2}>
                {heading}
              </Text>
              <Text>{body}</Text>
            </Column>
          ))}
        </Column>
      )}
    </ListGroup>
  )
}
