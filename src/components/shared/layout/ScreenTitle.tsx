import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'
import { spacing } from '@/constants/theme'

type ScreenTitleProps = {
  title: string
  /** A small label above the title, such as the date. */
  overline?: string
  /** A short count beside the title, such as "1,284 people". */
  detail?: string
  /** A sentence below the title. */
  description?: string
  actions?: ReactNode
}

export function ScreenTitle({ title, overline, detail, description, actions }: ScreenTitleProps) {
  return (
    <View style={styles.container}>
      {overline ? <AppText variant="label">{overline}</AppText> : null}
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="title" style={styles.title}>
            {title}
          </AppText>
          {detail ? <AppText variant="secondary">{detail}</AppText> : null}
        </View>
        {actions}
      </View>
      {description ? (
        <AppText color="textSecondary" style={styles.description}>
          {description}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  description: { marginTop: 6 },
})
