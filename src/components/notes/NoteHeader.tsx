import type { ReactNode } from 'react'

import { StackHeader } from '@/components/shared/layout/StackHeader'
import { useRecord } from '@/hooks/data/useRecord'
import { getFirstName } from '@/utils/text'

type NoteHeaderProps = { contactId?: string; actions?: ReactNode }

export function NoteHeader({ contactId, actions }: NoteHeaderProps) {
  const { data: contact } = useRecord('contacts', contactId)
  const title = contact ? `Note about ${getFirstName(contact.name)}` : 'Note'
  return <StackHeader title={title} actions={actions} />
}
