import { useEffect } from 'react'

import { ContactForm } from '@/components/contacts/form/ContactForm'
import { MissingContactState } from '@/components/contacts/MissingContactState'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { useContactEditState } from '@/hooks/contacts/useContactEditState'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import type { RootScreenProps } from '@/types/navigation'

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
