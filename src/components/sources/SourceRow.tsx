import CircleCheck from 'lucide-react-native/icons/circle-check'
import { Linking, StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { Icon } from '@/components/shared/content/Icon'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow, type ListRowProps } from '@/components/shared/content/ListRow'
import { ProgressBar } from '@/components/shared/feedback/ProgressBar'
import { SOURCES } from '@/constants/sources'
import { spacing } from '@/constants/theme'
import type { SourceActions } from '@/hooks/imports/useSourceActions'
import type { ContactsPermission } from '@/services/device/phoneContacts/phoneContactsService'
import { describeSourceStatus, getImportProgress } from '@/services/sources/sourceStatus'
import type { SourceKind } from '@/types/contacts'
import type { SourceConnection } from '@/types/sources'
import { getErrorMessage } from '@/utils/getErrorMessage'

type SourceRowProps = {
  kind: SourceKind
  connection: SourceConnection | undefined
  /** Only the phone source has one. */
  permission: ContactsPermission | undefined
  /** The phone's calendars are connected, but it no longer lets the app read them. */
  isBlocked: boolean
  actions: SourceActions
  onOpenMenu: () => void
}

export function SourceRow(props: SourceRowProps) {
  const { kind, connection, permission, isBlocked, actions, onOpenMenu } = props
  const { label, icon, color } = SOURCES[kind]
  const status = describeSourceStatus(connection)
  const rowProps: ListRowProps = {
    title: label,
    subtitle: status.text,
    subtitleColor: status.color,
    leading: <IconTile icon={icon} color={color} />,
  }

  function renderButton(text: string, onPress: () => void) {
    return (
      <Button
        label={text}
        accessibilityLabel={`${text}: ${label}`}
        variant="secondary"
        onPress={onPress}
      />
    )
  }

  if (connection?.status === 'importing') {
    const { lastImportId } = connection
    return (
      <ListRow
        {...rowProps}
        onPress={lastImportId ? () => actions.openResult(lastImportId) : undefined}
      >
        <View style={styles.progress}>
          <ProgressBar label={`${label} import`} progress={getImportProgress(connection)} />
        </View>
      </ListRow>
    )
  }
  if (permission === 'denied') {
    return (
      <ListRow
        {...rowProps}
        subtitle="Permission needed"
        subtitleColor="accentText"
        onPress={() => actions.openWizard(kind)}
        actions={renderButton('Settings', () => void Linking.openSettings())}
      />
    )
  }
  if (!connection) {
    if (permission === 'unavailable') {
      return <ListRow {...rowProps} subtitle="Connect these in Warmlist on your phone" />
    }
    return (
      <ListRow {...rowProps} actions={renderButton('Connect', () => actions.openWizard(kind))} />
    )
  }
  if (isBlocked) {
    return (
      <ListRow
        {...rowProps}
        subtitle="Permission needed"
        subtitleColor="accentText"
        onPress={onOpenMenu}
        actions={renderButton('Allow', actions.openPhoneCalendars)}
      />
    )
  }
  if (connection.status === 'failed') {
    const retry = () => actions.retrySource(connection)
    return (
      <>
        <ListRow {...rowProps} onPress={onOpenMenu} actions={renderButton('Retry', retry)} />
        <AppText variant="secondary" style={styles.cause}>
          {getErrorMessage(connection.error)}
        </AppText>
      </>
    )
  }
  return (
    <ListRow
      {...rowProps}
      onPress={onOpenMenu}
      trailing={<Icon icon={CircleCheck} size={22} color="success" />}
    />
  )
}

const styles = StyleSheet.create({
  progress: { marginTop: 6 },
  cause: { paddingHorizontal: 14, paddingBottom: spacing.md },
})
