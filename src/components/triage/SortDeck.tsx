import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '@/constants/theme'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import type { UnsortedContact } from '@/services/triage/quickSort'
import type { SortChoice } from '@/types/contacts'

import { SortCard } from './SortCard'
import { SwipeSurface } from './SwipeSurface'

type SortDeckProps = { entry: UnsortedContact; onSwipe: (choice: SortChoice) => void }

const MAX_CARD_WIDTH = 460

/** The card to sort. One that is taller than its space scrolls, and swipes only sideways. */
export function SortDeck({ entry: { contact, lastNote }, onSwipe }: SortDeckProps) {
  const { paddingHorizontal } = useScreenPadding()
  const [viewportHeight, setViewportHeight] = useState(Infinity)
  const [cardHeight, setCardHeight] = useState(0)
  const isOverflowing = cardHeight > viewportHeight

  return (
    <ScrollView
      scrollEnabled={isOverflowing}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={[styles.content, { paddingHorizontal }]}
    >
      <View
        style={styles.card}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        <SwipeSurface
          key={`${contact.id}-${isOverflowing}`}
          isHorizontalOnly={isOverflowing}
          onSwipe={onSwipe}
        >
          <SortCard contact={contact} lastNote={lastNote} />
        </SwipeSurface>
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: { width: '100%', maxWidth: MAX_CARD_WIDTH, paddingVertical: spacing.xs },
})
