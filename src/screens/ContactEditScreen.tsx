import { useEffect } from 'react'

import { ContactForm } from '@/components/contacts/ContactForm'
import { MissingContactState } from '@/components/contacts/MissingContactState'
import { Screen } from '@/components/shared/Screen'
import { StackHeader } from '@/components/shared/StackHeader'
import { useContactEditState } from '@/hooks/useContactEditState'
import { useGoBack } from '@/hooks/useGoBack'
import type { RootScreenProps } from '@/navigation/types'

export function ContactEditScreen({ route, navigation }: RootScreenProps<'ContactEdit'>) {
  const goBack = useGoBack()
  const query = useContactEditState(route.params?.contactId)
  const isAtPlanLimit = query.data?.isAtPlanLimit

  useEffect(() => {
    if (isAtPlanLimit) navigation.replace('Paywall', { limit: 'contacts' })
  }, [isAtPlanLimit, navigation])

  if (!query.data || isAtPlanLimit) {
    return (
      <Screen header={<StackHeader isDismissible />}>
        {!isAtPlanLimit && <MissingContactState query={query} />}
      </Screen>
    )
  }

  const { snapshot, phoneRegion } = query.data
  return (
    <ContactForm
      key={snapshot?.contact.id}
      snapshot={snapshot}
      phoneRegion={phoneRegion}
      onSaved={
        snapshot ? goBack : (contactId) => navigation.replace('ContactDetail', { contactId })
      }
    />
  )
}
