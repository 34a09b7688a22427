import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { Avatar } from '@/components/shared/content/Avatar'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { SwitchRow } from '@/components/shared/fields/SwitchRow'
import { useAssistantConsent } from '@/hooks/drafts/useAssistantConsent'
import type { RecordOf } from '@/types/records'

import { type ProfileSheetName, ProfileSheets } from './ProfileSheets'

export function ProfileSection({ user }: { user: RecordOf<'users'> }) {
  const navigation = useNavigation()
  const consent = useAssistantConsent()
  const [openSheet, setOpenSheet] = useState<ProfileSheetName | null>(null)
  return (
    <>
      <RowGroup>
        <ListRow
          title={user.displayName || 'Add your name'}
          subtitle={user.email}
          numberOfLines={1}
          leading={<Avatar name={user.displayName || user.email} tier="top" size={48} />}
          hasChevron
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          title="Tone sample"
          subtitle={
            user.voiceSample.replace(/\s+/g, ' ') ||
            'Add a message of yours, so drafts sound like you'
          }
          numberOfLines={2}
          hasChevron
          onPress={() => setOpenSheet('tone')}
        />
        <ListRow title="Templates" hasChevron onPress={() => navigation.navigate('Templates')} />
        {consent && (
          <SwitchRow
            title="Write with an outside AI"
            subtitle={`Sends what a draft is based on to ${consent.host}`}
            value={consent.isAllowed}
            onChange={(isOn) => (isOn ? consent.requestConsent() : consent.withdrawConsent())}
          />
        )}
      </RowGroup>
      <ProfileSheets user={user} openSheet={openSheet} onClose={() => setOpenSheet(null)} />
    </>
  )
}
