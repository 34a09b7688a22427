import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { radii, spacing } from '@/constants/theme'
import type { Confidence } from '@/services/duplicates/duplicatePairs'
import { formatNumber } from '@/utils/text'

import { CONFIDENCE_LABELS } from './duplicateLabels'

type PairGroupHeadingProps = {
  confidence: Confidence
  pairCount: number
  checkedCount: number
  isExpanded: boolean
  onToggleExpanded: () => void
  onCheckAll: (isChecked: boolean) => void
  onKeepUnchecked: () => void
}

export function PairGroupHeading(props: PairGroupHeadingProps) {
  const { confidence, pairCount, checkedCount, isExpanded } = props
  const { title, description } = CONFIDENCE_LABELS[confidence]
  const uncheckedCount = pairCount - checkedCount
  const checkLabel = uncheckedCount > 0 ? 'Tick all' : 'Untick all'
  const keepLabel = `Keep ${formatNumber(uncheckedCount)} apart`
  const countText = `${formatNumber(checkedCount)} of ${formatNumber(pairCount)} ticked`
  return (
    <View style={styles.heading}>
      <Touchable
        aria-label={`${title}, ${countText}`}
        aria-expanded={isExpanded}
        onPress={props.onToggleExpanded}
        style={styles.toggle}
      >
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary">{`${countText}. ${description}`}</AppText>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.actions}>
          {confidence !== 'low' && (
            <Button
              label={checkLabel}
              accessibilityLabel={`${checkLabel}: ${title}`}
              variant="secondary"
              onPress={() => props.onCheckAll(uncheckedCount > 0)}
            />
          )}
          {uncheckedCount > 0 && (
            <Button
              label={keepLabel}
              accessibilityLabel={`${keepLabel}: ${title}`}
              variant="secondary"
              onPress={props.onKeepUnchecked}
            />
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: 10 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.xl,
    borderRadius: radii.control,
  },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
