import { useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Chip } from '@/components/shared/buttons/Chip'
import { DRAFT_PURPOSES } from '@/constants/drafts'
import { spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import type { DraftPurpose } from '@/types/drafts'

const PURPOSES = Object.keys(DRAFT_PURPOSES) as DraftPurpose[]

/** How much of the previous chip stays in view, to show that the row scrolls that way too. */
const SCROLL_MARGIN = 56

type PurposeChipsProps = { value: DraftPurpose | null; onChange: (purpose: DraftPurpose) => void }

/** One scrolling row on a phone, so that the message stays on the first screen. */
export function PurposeChips({ value, onChange }: PurposeChipsProps) {
  const { isDesktop } = useBreakpoint()
  const { paddingHorizontal } = useScreenPadding()
  const scrollView = useRef<ScrollView>(null)
  const [offsets, setOffsets] = useState<Partial<Record<DraftPurpose, number>>>({})
  const selectedOffset = value ? offsets[value] : undefined

  useEffect(() => {
    if (selectedOffset === undefined) return
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) })
  }, [selectedOffset])

  const chips = (
    <View role="radiogroup" aria-label="Purpose" style={[styles.row, isDesktop && styles.wrapped]}>
      {PURPOSES.map((purpose) => (
        <View
          key={purpose}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((current) => ({ ...current, [purpose]: layout.x }))
          }
        >
          <Chip
            {...DRAFT_PURPOSES[purpose]}
            role="radio"
            size="large"
            isSelected={purpose === value}
            onPress={() => purpose !== value && onChange(purpose)}
          />
        </View>
      ))}
    </View>
  )

  if (isDesktop) return chips
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, { marginHorizontal: -paddingHorizontal }]}
      contentContainerStyle={{ paddingHorizontal }}
    >
      {chips}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  row: { flexDirection: 'row', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
})
