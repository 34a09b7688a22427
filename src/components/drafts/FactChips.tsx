import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet } from 'react-native'

import { ChipRow } from '@/components/shared/buttons/Chip'
import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { Section } from '@/components/shared/content/Section'
import { fonts, layout, radii, spacing } from '@/constants/theme'
import type { DraftEditor } from '@/hooks/drafts/useDraftEditor'
import { useTheme } from '@/hooks/shared/useTheme'
import type { DraftFact } from '@/types/drafts'
import { resolveTone } from '@/utils/colors'

function formatFactLabel({ kind, label }: DraftFact): string {
  if (kind === 'owed') return `You owe: ${label}`
  // A follow-up from a note already reads "Waiting for her to send the contract".
  return kind === 'awaited' && !/^waiting\b/i.test(label) ? `Waiting on: ${label}` : label
}

type FactChipProps = { fact: DraftFact; isUsed: boolean; onToggle: () => void }

/** Tinted and not filled like a selected `Chip`, since several are on and the message leads. */
function FactChip({ fact, isUsed, onToggle }: FactChipProps) {
  const theme = useTheme()
  const tone = resolveTone(theme, 'success')
  const label = formatFactLabel(fact)
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isUsed}
      onPress={onToggle}
      style={[
        styles.chip,
        isUsed
          ? { backgroundColor: tone.background, borderColor: tone.foreground }
          : { backgroundColor: theme.colors.surface, borderColor: theme.colors.outline },
      ]}
    >
      <Icon icon={isUsed ? Check : Plus} size={15} color={isUsed ? 'success' : 'textSecondary'} />
      <AppText
        variant="control"
        color={isUsed ? 'textPrimary' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

export function FactChips({ editor }: { editor: DraftEditor }) {
  const { draft, pendingChoices, rewriteDraft } = editor
  if (draft.facts.length === 0) return null
  return (
    <Section label="Based on">
      <ChipRow>
        {draft.facts.map((fact) => (
          <FactChip
            key={fact.id}
            fact={fact}
            isUsed={pendingChoices?.factChoices?.[fact.id] ?? fact.isUsed}
            onToggle={() => rewriteDraft({ factChoices: { [fact.id]: !fact.isUsed } })}
          />
        ))}
      </ChipRow>
    </Section>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: layout.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1, fontFamily: fonts.medium },
})
