import { useQuery } from '@tanstack/react-query'
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import { Platform } from 'react-native'

import { ImportButton } from '@/components/imports/ImportButton'
import { WizardStep } from '@/components/imports/WizardStep'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { DefaultTierSection } from '@/components/sources/DefaultTierSection'
import { SOURCES } from '@/constants/sources'
import type { StartImportMutation } from '@/hooks/imports/useStartImport'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { readPhoneContacts } from '@/services/sources/readPhoneContacts'
import { formatCount } from '@/utils/text'

const PLATFORM_NOTE =
  Platform.OS === 'ios'
    ? 'Lists become tags. iOS keeps your notes private: to bring them, import a vCard.'
    : 'So are your notes.'

type PhoneReviewStepProps = { isLimited: boolean; startImport: StartImportMutation }

export function PhoneReviewStep({ isLimited, startImport }: PhoneReviewStepProps) {
  const { label, icon, color } = SOURCES.phone
  const { phoneContacts } = useServices()
  const { showError } = useSnackbar()
  const {
    data: contacts,
    error,
    refetch,
  } = useQuery({
    queryKey: ['phoneContacts', isLimited],
    queryFn: () => readPhoneContacts(phoneContacts),
    structuralSharing: false,
    gcTime: 0,
  })

  async function selectMoreContacts() {
    await phoneContacts.selectMoreContacts()
    await refetch()
  }

  const limitedAccessRow = isLimited && (
    <RowGroup>
      <ListRow
        title="Choose more contacts"
        subtitle="Warmlist sees only the people you selected."
        leading={<IconTile icon={UserRoundPlus} color="tierWarm" />}
        hasChevron
        onPress={() => void selectMoreContacts().catch(showError)}
      />
    </RowGroup>
  )

  if (!contacts?.length) {
    return (
      <WizardStep sourceName={label} stepNumber={2}>
        {limitedAccessRow}
        {error ? (
          <ErrorState
            title="Couldn't read your contacts"
            error={error}
            onRetry={() => void refetch()}
          />
        ) : contacts ? (
          <EmptyState
            icon={icon}
            title="No contacts found"
            message="There is nobody to import yet."
          />
        ) : (
          <SkeletonRows />
        )}
      </WizardStep>
    )
  }

  return (
    <WizardStep
      sourceName={label}
      stepNumber={2}
      error={startImport.error}
      footer={
        <ImportButton
          startImport={startImport}
          content={{ contacts }}
          contactCount={contacts.length}
        />
      }
    >
      <ScreenTitle
        title="Ready to import"
        description={`Names, emails, phone numbers, jobs, cities, links and birthdays are saved to your Warmlist account. ${PLATFORM_NOTE} Nothing on your phone changes.`}
      />
      <RowGroup>
        <ListRow
          title="On this phone"
          subtitle={formatCount(contacts.length, 'contact')}
          leading={<IconTile icon={icon} color={color} />}
        />
      </RowGroup>
      {limitedAccessRow}
      <DefaultTierSection />
    </WizardStep>
  )
}
