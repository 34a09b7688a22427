import { useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Chip } from '@/components/shared/buttons/Chip'
import { DRAFT_PURPOSES } from '@/constants/drafts'
import { spacing } from '@/constants/theme'
import { useBreakpoint } from '@/hooks/shared/useBreakpoint'
import { useScreenPadding } from '@/hooks/shared/useScreenPadding'
import type { DraftPurpose } from '@/types/drafts'

const PURPOSES = Object.keys(DRAFT_PURPOSES) as DraftPurpose[]

type PurposeChipsProps = { value: DraftPurpose | null; onChange: (purpose: DraftPurpose) => void }

/** On a phone, one row that scrolls to the selected chip, so that the message stays in view. */
export function PurposeChips({ value, onChange }: PurposeChipsProps) {
  const { isDesktop } = useBreakpoint()
  const { paddingHorizontal } = useScreenPadding()
  const { width } = useWindowDimensions()
  const scrollView = useRef<ScrollView>(null)
  const [centers, setCenters] = useState<Partial<Record<DraftPurpose, number>>>({})
  const selectedCenter = (value && centers[value]) ?? 0
  const scrollOffset = Math.max(0, paddingHorizontal + selectedCenter - width / 2)

  useEffect(() => {
    scrollView.current?.scrollTo({ x: scrollOffset })
  }, [scrollOffset])

  const chips = (
    <View role="radiogroup" aria-label="Purpose" style={[styles.row, isDesktop && styles.wrapped]}>
      {PURPOSES.map((purpose) => (
        <View
          key={purpose}
          onLayout={({ nativeEvent: { layout } }) =>
            setCenters((current) => ({ ...current, [purpose]: layout.x + layout.width / 2 }))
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
