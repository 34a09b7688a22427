import { StyleSheet, View } from 'react-native'

import { LegalLinks } from '@/components/legal/LegalLinks'
import { AppText } from '@/components/shared/content/AppText'
import { STORE_NAMES } from '@/constants/plans'
import { spacing } from '@/constants/theme'

export function SubscriptionTerms({ store }: { store: keyof typeof STORE_NAMES }) {
  return (
    <View>
      <AppText variant="caption" style={styles.text}>
        {`Renews until you cancel in ${STORE_NAMES[store]}. If you stop, you keep all your contacts, notes and files.`}
      </AppText>
      <LegalLinks />
    </View>
  )
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', paddingHorizontal: spacing.lg },
})
