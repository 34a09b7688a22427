import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { NameField } from '@/components/onboarding/NameField'
import { Button } from '@/components/shared/buttons/Button'
import { Section } from '@/components/shared/content/Section'
import { Wordmark } from '@/components/shared/content/Wordmark'
import { SyncBanner } from '@/components/shared/feedback/SyncBanner'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { DefaultTierSection } from '@/components/sources/DefaultTierSection'
import { ImportDropZone } from '@/components/sources/ImportDropZone'
import { SourceList } from '@/components/sources/SourceList'
import { useFinishOnboarding } from '@/hooks/navigation/useFinishOnboarding'
import { useAccount } from '@/hooks/session/useAccount'
import { useUpdateUser } from '@/hooks/settings/useUpdateUser'
import { useUser } from '@/hooks/settings/useUser'
import { hasContactsOrImport } from '@/services/today/readCandidateStatus'
import type { RootScreenProps } from '@/types/navigation'

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>) {
  const account = useAccount()
  const finishOnboarding = useFinishOnboarding()
  const updateUser = useUpdateUser()
  const savedName = useUser()?.displayName ?? ''
  const [typedName, setTypedName] = useState<string>()
  const contactCheck = useMutation({ mutationFn: () => hasContactsOrImport(account) })

  function saveName() {
    const displayName = typedName?.trim() ?? savedName
    if (displayName !== savedName) updateUser.mutate({ displayName })
  }

  function skipOnboarding() {
    saveName()
    finishOnboarding()
  }

  function continueOnboarding() {
    saveName()
    contactCheck.mutate(undefined, {
      onSettled(hasContacts) {
        if (hasContacts) navigation.navigate('TierPicker')
        else finishOnboarding()
      },
    })
  }

  return (
    <ImportDropZone>
      <Screen
        header={
          <View style={styles.header}>
            <Wordmark />
            <Button label="Skip" variant="quiet" onPress={skipOnboarding} />
          </View>
        }
        footer={
          <Button
            label="Continue"
            hasArrow
            isLoading={contactCheck.isPending}
            onPress={continueOnboarding}
          />
        }
      >
        <SyncBanner />
        <ScreenTitle
          title="Let's build your first list"
          description="Your name, the people you already know, then the ones who matter most."
        />
        <NameField value={typedName ?? savedName} onChange={setTypedName} onSave={saveName} />
        <Section
          label="Bring in your people"
          footnote="Duplicates become one contact. Nobody is messaged."
        >
          <SourceList />
        </Section>
        <DefaultTierSection />
      </Screen>
    </ImportDropZone>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})
