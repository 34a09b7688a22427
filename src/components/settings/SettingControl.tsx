import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/shared/content/AppText'

type SettingControlProps = { title: string; description?: string; children: ReactNode }

/** A row of a settings card whose control sits below its title. */
export function SettingControl({ title, description, children }: SettingControlProps) {
  return (
    <View style={styles.row}>
      <AppText variant="row">{title}</AppText>
      {children}
      {description ? <AppText variant="secondary">{description}</AppText> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: 10, padding: 14 },
})
