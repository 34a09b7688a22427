import Briefcase from 'lucide-react-native/icons/briefcase'
import Check from 'lucide-react-native/icons/check'
import ExternalLink from 'lucide-react-native/icons/external-link'
import PenLine from 'lucide-react-native/icons/pen-line'
import Signature from 'lucide-react-native/icons/signature'
import { useState } from 'react'

import { ShareFileSheet } from '@/components/briefcase/ShareFileSheet'
import { type ProfileSheetName, ProfileSheets } from '@/components/settings/ProfileSheets'
import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import { useServices } from '@/hooks/session/useServices'
import { useUser } from '@/hooks/settings/useUser'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import type { Contact } from '@/types/contacts'
import type { EditableDraft } from '@/types/drafts'
import { getFirstName } from '@/utils/text'

export function BasedOnSection({ labels }: { labels: readonly string[] }) {
  if (labels.length === 0) return null
  return (
    <Section label="Based on">
      <ChipRow>
        {[...new Set(labels)].map((label) => (
          <Chip key={label} label={label} icon={Check} iconColor="success" />
        ))}
      </ChipRow>
    </Section>
  )
}

export function DraftLinks({ contact, draft }: { contact: Contact; draft: EditableDraft }) {
  const { openWebPage } = useServices()
  const { showError } = useSnackbar()
  const user = useUser()
  const [openSheet, setOpenSheet] = useState<ProfileSheetName | null>(null)
  const [isSharing, setIsSharing] = useState(false)
  const { profileUrl } = contact

  return (
    <>
      <RowGroup>
        {draft.channel === 'copy' && profileUrl ? (
          <ListRow
            title={`Open ${getFirstName(contact.name)}'s profile`}
            subtitle="Paste your message there"
            leading={<IconTile icon={ExternalLink} color="signal" />}
            hasChevron
            onPress={() => openWebPage(profileUrl).catch(showError)}
          />
        ) : null}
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
            subtitle="It signs your next drafts"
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
