import { useState } from 'react'

import { Avatar } from '@/components/shared/Avatar'
import { ListRow } from '@/components/shared/ListRow'
import { RowGroup } from '@/components/shared/RowGroup'
import type { RecordOf } from '@/types/records'

import { TextSettingSheet } from './TextSettingSheet'

export function ProfileSection({ user }: { user: RecordOf<'users'> }) {
  const [openSheet, setOpenSheet] = useState<'name' | 'tone' | null>(null)
  const closeSheet = () => setOpenSheet(null)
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
      </RowGroup>
      <TextSettingSheet
        isVisible={openSheet === 'name'}
        title="Your name"
        subtitle="Your drafts are signed with it."
        fieldName="displayName"
        initialText={user.displayName}
        inputProps={{ label: 'Name', autoCapitalize: 'words', autoComplete: 'name' }}
        onClose={closeSheet}
      />
      <TextSettingSheet
        isVisible={openSheet === 'tone'}
        title="Tone sample"
        subtitle="Drafts borrow its greeting, style and sign-off."
        fieldName="voiceSample"
        initialText={user.voiceSample}
        inputProps={{
          label: 'A message you wrote',
          placeholder: 'Paste an email or two that sound like you',
          multiline: true,
          numberOfLines: 7,
        }}
        onClose={closeSheet}
      />
    </>
  )
}
