import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { spacing } from '@/constants/theme'
import { formatCount } from '@/utils/text'

export function OverLimitCard({ contactCount }: { contactCount: number }) {
  const navigation = useNavigation()
  return (
    <Card style={styles.card}>
      <AppText variant="row">
        {`${formatCount(contactCount, 'contact is', 'contacts are')} waiting`}
      </AppText>
      <AppText variant="secondary">
        Your free plan is full, so we started with the most recent people. Nothing is lost.
      </AppText>
      <ButtonRow>
        <Button
          label="See Pro"
          variant="secondary"
          onPress={() => navigation.navigate('Paywall', { limit: 'contacts' })}
        />
        <Button
          label="Choose who's active"
          variant="secondary"
          onPress={() => navigation.navigate('ActiveContacts')}
        />
      </ButtonRow>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } })
