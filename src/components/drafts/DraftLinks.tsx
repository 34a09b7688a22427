import Briefcase from 'lucide-react-native/icons/briefcase'
import PenLine from 'lucide-react-native/icons/pen-line'
import Signature from 'lucide-react-native/icons/signature'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState } from 'react'

import { ShareFileSheet } from '@/components/briefcase/ShareFileSheet'
import { type ProfileSheetName, ProfileSheets } from '@/components/settings/ProfileSheets'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { useAssistantConsent } from '@/hooks/drafts/useAssistantConsent'
import { useUser } from '@/hooks/settings/useUser'
import type { Contact } from '@/types/contacts'
import type { EditableDraft } from '@/types/drafts'

export function DraftLinks({ contact, draft }: { contact: Contact; draft: EditableDraft }) {
  const user = useUser()
  const consent = useAssistantConsent()
  const [openSheet, setOpenSheet] = useState<ProfileSheetName | null>(null)
  const [isSharing, setIsSharing] = useState(false)

  return (
    <>
      <RowGroup>
        <ListRow
          title="Share a file"
          subtitle="From your briefcase"
          leading={<IconTile icon={Briefcase} />}
          hasChevron
          onPress={() => setIsSharing(true)}
        />
        {user?.displayName === '' && draft.isGenerated && (
          <ListRow
            title="Add your name"
            subtitle="It signs your drafts"
            leading={<IconTile icon={Signature} color="success" />}
            hasChevron
            onPress={() => setOpenSheet('name')}
          />
        )}
        {user?.voiceSample === '' && draft.isGenerated && (
          <ListRow
            title="Make it sound like you"
            subtitle="Paste a message you wrote"
            leading={<IconTile icon={PenLine} color="accentText" />}
            hasChevron
            onPress={() => setOpenSheet('tone')}
          />
        )}
        {consent?.isAllowed === false && (
          <ListRow
            title="Write with an outside AI"
            subtitle={`Nothing goes to ${consent.host} until you allow it`}
            leading={<IconTile icon={Sparkles} color="signal" />}
            hasChevron
            onPress={consent.requestConsent}
          />
        )}
      </RowGroup>
      {user && (
        <ProfileSheets user={user} openSheet={openSheet} onClose={() => setOpenSheet(null)} />
      )}
      <ShareFileSheet
        contactId={contact.id}
        isVisible={isSharing}
        onClose={() => setIsSharing(false)}
      />
    </>
  )
}
