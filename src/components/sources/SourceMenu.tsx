import Download from 'lucide-react-native/icons/download'
import KeyRound from 'lucide-react-native/icons/key-round'
import ListChecks from 'lucide-react-native/icons/list-checks'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Unplug from 'lucide-react-native/icons/unplug'

import { ActionSheet, type MenuAction } from '@/components/shared/overlays/ActionSheet'
import { SOURCES } from '@/constants/sources'
import type { SourceActions } from '@/hooks/imports/useSourceActions'
import { useTimezone, useToday } from '@/hooks/shared/useToday'
import { getAccountKind } from '@/services/sources/sourceStatus'
import type { SourceConnection } from '@/types/sources'
import { joinPresent } from '@/utils/text'
import { formatShortDate, toCalendarDate } from '@/utils/time/dates'

type SourceMenuProps = {
  connection: SourceConnection
  actions: SourceActions
  isVisible: boolean
  onClose: () => void
}

function listMenuActions(connection: SourceConnection, actions: SourceActions): MenuAction[] {
  const { kind, lastImportId } = connection
  const accountKind = getAccountKind(connection)
  const openWizard = () => actions.openWizard(kind)
  const resultActions = lastImportId
    ? [
        {
          label: 'See last import',
          icon: ListChecks,
          onPress: () => actions.openResult(lastImportId),
        },
      ]
    : []
  if (!accountKind) {
    const description = 'People who are already here are not added twice.'
    return [
      ...resultActions,
      { label: 'Import again', description, icon: Download, onPress: openWizard },
    ]
  }
  return [
    ...resultActions,
    { label: 'Refresh now', icon: RefreshCw, onPress: () => actions.refreshAccount(accountKind) },
    {
      label: 'Change account or password',
      icon: KeyRound,
      onPress: () => actions.changeAccount(accountKind),
    },
    ...(accountKind === 'addressbook'
      ? [{ label: 'Import a .vcf file', icon: Download, onPress: actions.openVcardWizard }]
      : []),
    {
      label: 'Disconnect',
      icon: Unplug,
      isDestructive: true,
      onPress: () => actions.disconnectAccount(accountKind),
    },
  ]
}

export function SourceMenu({ connection, actions, ...sheetProps }: SourceMenuProps) {
  const today = useToday()
  const timezone = useTimezone()
  const syncDate = connection.lastSyncAt && toCalendarDate(connection.lastSyncAt, timezone)
  const updatedText =
    syncDate && `Updated ${syncDate === today ? 'today' : formatShortDate(syncDate, today)}`
  return (
    <ActionSheet
      {...sheetProps}
      title={SOURCES[connection.kind].label}
      subtitle={joinPresent([connection.accountLabel, updatedText], ' · ')}
      actions={listMenuActions(connection, actions)}
    />
  )
}
