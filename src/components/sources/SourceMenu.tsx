import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import Download from 'lucide-react-native/icons/download'
import KeyRound from 'lucide-react-native/icons/key-round'
import ListChecks from 'lucide-react-native/icons/list-checks'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Unplug from 'lucide-react-native/icons/unplug'

import { ActionSheet, type MenuAction } from '@/components/shared/overlays/ActionSheet'
import { SOURCES } from '@/constants/sources'
import { useConnectedCalendarIds } from '@/hooks/imports/usePhoneCalendar'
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

function listCalendarActions(
  connection: SourceConnection,
  actions: SourceActions,
  isPhoneConnected: boolean,
): MenuAction[] {
  return [
    ...(connection.accountLabel
      ? [
          {
            label: 'Refresh now',
            icon: RefreshCw,
            onPress: () => actions.refreshAccount('calendar'),
          },
          {
            label: 'Change account or address',
            icon: KeyRound,
            onPress: () => actions.changeAccount('calendar'),
          },
        ]
      : []),
    ...(isPhoneConnected
      ? [
          {
            label: 'Choose calendars on this phone',
            icon: Smartphone,
            onPress: actions.openPhoneCalendars,
          },
        ]
      : []),
    {
      label: 'Connect another calendar',
      description: connection.accountLabel
        ? 'A new account or address replaces this one.'
        : undefined,
      icon: CalendarPlus,
      onPress: () => actions.openWizard('calendar'),
    },
    { label: 'Disconnect', icon: Unplug, isDestructive: true, onPress: actions.disconnectCalendar },
  ]
}

function listMenuActions(
  connection: SourceConnection,
  actions: SourceActions,
  isPhoneConnected: boolean,
): MenuAction[] {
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
  if (kind === 'calendar') {
    return [...resultActions, ...listCalendarActions(connection, actions, isPhoneConnected)]
  }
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
  const isPhoneConnected = Boolean(useConnectedCalendarIds()?.length)
  const syncDate = connection.lastSyncAt && toCalendarDate(connection.lastSyncAt, timezone)
  const updatedText =
    syncDate && `Updated ${syncDate === today ? 'today' : formatShortDate(syncDate, today)}`
  return (
    <ActionSheet
      {...sheetProps}
      title={SOURCES[connection.kind].label}
      subtitle={joinPresent([connection.accountLabel, updatedText], ' · ')}
      actions={listMenuActions(connection, actions, isPhoneConnected)}
    />
  )
}
