import type { RecordOf } from '@/types/records'

import { TextSettingSheet } from './TextSettingSheet'

export type ProfileSheetName = 'name' | 'tone'

type ProfileSheetsProps = {
  user: RecordOf<'users'>
  openSheet: ProfileSheetName | null
  onClose: () => void
}

/** The editors of the two settings that drafts use: the user's name and tone sample. */
export function ProfileSheets({ user, openSheet, onClose }: ProfileSheetsProps) {
  return (
    <>
      <TextSettingSheet
        isVisible={openSheet === 'name'}
        title="Your name"
        subtitle="Your drafts are signed with it."
        fieldName="displayName"
        initialText={user.displayName}
        inputProps={{ label: 'Name', autoCapitalize: 'words', autoComplete: 'name' }}
        onClose={onClose}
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
        onClose={onClose}
      />
    </>
  )
}
