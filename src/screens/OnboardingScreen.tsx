import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Wordmark } from '@/components/shared/content/Wordmark'
import { SyncBanner } from '@/components/shared/feedback/SyncBanner'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { DefaultTierSection } from '@/components/sources/DefaultTierSection'
import { ImportDropZone } from '@/components/sources/ImportDropZone'
import { SourceList } from '@/components/sources/SourceList'
import { TierPickerLink } from '@/components/sources/TierPickerLink'
import { useSourceConnections } from '@/hooks/imports/useSourceConnections'
import { useServices } from '@/hooks/session/useServices'
import type { RootScreenProps } from '@/types/navigation'

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>) {
  const { session } = useServices()
  const hasImported = useSourceConnections().data?.some(({ status }) => status === 'done')

  function openToday() {
    session.completeOnboarding()
    navigation.reset({ routes: [{ name: 'Tabs' }] })
  }

  return (
    <ImportDropZone>
      <Screen
        header={
          <View style={styles.header}>
            <Wordmark />
            <Button label="Skip" variant="quiet" onPress={openToday} />
          </View>
        }
        footer={<Button label="Continue" hasArrow onPress={openToday} />}
      >
        <SyncBanner />
        <ScreenTitle
          title="Bring in the people you already know"
          description="Duplicates become one contact. Nobody is messaged."
        />
        <SourceList />
        <DefaultTierSection />
        {hasImported && (
          <RowGroup>
            <TierPickerLink />
          </RowGroup>
        )}
      </Screen>
    </ImportDropZone>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})
