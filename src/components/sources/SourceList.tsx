import { useState } from 'react'

import { RowGroup } from '@/components/shared/content/RowGroup'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { NotesConsentNotice } from '@/components/sources/NotesConsentNotice'
import { SourceMenu } from '@/components/sources/SourceMenu'
import { SourceRow } from '@/components/sources/SourceRow'
import { SOURCE_KINDS } from '@/constants/sources'
import { useContactsPermission } from '@/hooks/imports/useContactsPermission'
import { useIsPhoneCalendarBlocked } from '@/hooks/imports/usePhoneCalendar'
import { useSourceActions } from '@/hooks/imports/useSourceActions'
import { useSourceConnections } from '@/hooks/imports/useSourceConnections'
import { getAccountKind } from '@/services/sources/sourceStatus'
import type { SourceKind } from '@/types/contacts'

/** The sources with their live status. */
export function SourceList() {
  const { data: connections, error, refetch } = useSourceConnections()
  const { permission } = useContactsPermission()
  const isCalendarBlocked = useIsPhoneCalendarBlocked()
  const actions = useSourceActions()
  const [menuKind, setMenuKind] = useState<SourceKind | null>(null)

  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />
  if (!connections) return <SkeletonRows rowCount={SOURCE_KINDS.length} />
  return (
    <>
      <RowGroup>
        {SOURCE_KINDS.map((kind) => (
          <SourceRow
            key={kind}
            kind={kind}
            connection={connections.find((connection) => connection.kind === kind)}
            permission={kind === 'phone' ? permission : undefined}
            isBlocked={kind === 'calendar' && isCalendarBlocked}
            actions={actions}
            onOpenMenu={() => setMenuKind(kind)}
          />
        ))}
      </RowGroup>
      {connections.map(getAccountKind).includes('addressbook') && <NotesConsentNotice />}
      {connections.map((connection) => (
        <SourceMenu
          key={connection.id}
          connection={connection}
          actions={actions}
          isVisible={connection.kind === menuKind}
          onClose={() => setMenuKind(null)}
        />
      ))}
    </>
  )
}
