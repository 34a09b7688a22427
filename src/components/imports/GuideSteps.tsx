import { StyleSheet, View } from 'react-native'

import { LinkButton } from '@/components/imports/LinkButton'
import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { Pill } from '@/components/shared/content/Pill'
import type { FileGuide } from '@/constants/fileGuides'
import { spacing } from '@/constants/theme'

/** Numbered directions for another service's settings. */
export function GuideSteps({ steps, link }: Pick<FileGuide, 'steps' | 'link'>) {
  return (
    <Card style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Pill label={String(index + 1)} color="accentText" />
          <AppText style={styles.stepText}>{step}</AppText>
        </View>
      ))}
      {link && <LinkButton {...link} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  steps: { gap: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stepText: { flex: 1 },
})
