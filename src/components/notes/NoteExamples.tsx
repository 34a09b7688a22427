import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { Section } from '@/components/shared/content/Section'
import { EXTRACTION_KINDS } from '@/constants/notes'
import { spacing } from '@/constants/theme'
import { useTheme } from '@/hooks/shared/useTheme'

const EXAMPLES = [
  { kind: 'followup', text: '“Call back Friday about pricing”' },
  { kind: 'date', text: '“Their launch is on March third”' },
  { kind: 'interest', text: '“She’s training for a marathon”' },
] as const

export function NoteExamples() {
  const { colors } = useTheme()
  return (
    <Section label="Things to mention">
      <View style={styles.list}>
        {EXAMPLES.map(({ kind, text }) => (
          <View key={kind} style={styles.example}>
            <View style={[styles.dot, { backgroundColor: colors[EXTRACTION_KINDS[kind].color] }]} />
            <AppText color="textSecondary" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  example: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  dot: { width: 6, height: 6, borderRadius: 3 },
  text: { flex: 1 },
})
