import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { listLegalLinks } from '@/constants/legalLinks'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'

export function LegalLinks() {
  const { openWebPage } = useServices()
  const { showError } = useSnackbar()
  const links = listLegalLinks()
  if (links.length === 0) return null

  return (
    <View style={styles.links}>
      {links.map(({ label, url }) => (
        <Button
          key={label}
          label={label}
          variant="quiet"
          onPress={() => openWebPage(url).catch(showError)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
})
