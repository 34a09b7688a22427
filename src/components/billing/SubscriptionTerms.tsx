import { Linking, StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { LEGAL_LINKS, STORE_NAMES } from '@/constants/plans'
import { spacing } from '@/constants/theme'
import { useSnackbar } from '@/hooks/shared/useSnackbar'

export function SubscriptionTerms({ store }: { store: keyof typeof STORE_NAMES }) {
  const { showError } = useSnackbar()
  return (
    <View>
      <AppText variant="caption" style={styles.text}>
        {`Renews until you cancel in ${STORE_NAMES[store]}. If you stop, you keep all your contacts, notes and files.`}
      </AppText>
      <View style={styles.links}>
        {LEGAL_LINKS.map(({ label, url }) =>
          url ? (
            <Button
              key={label}
              label={label}
              variant="quiet"
              onPress={() => Linking.openURL(url).catch(showError)}
            />
          ) : null,
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', paddingHorizontal: spacing.lg },
  links: { flexDirection: 'row', justifyContent: 'center' },
})
