import { useMutation } from '@tanstack/react-query'
import BookUser from 'lucide-react-native/icons/book-user'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Database from 'lucide-react-native/icons/database'
import Table from 'lucide-react-native/icons/table'
import Trophy from 'lucide-react-native/icons/trophy'
import { ActivityIndicator } from 'react-native'

import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Notice } from '@/components/shared/feedback/Notice'
import { Sheet, type SheetProps } from '@/components/shared/overlays/Sheet'
import { useAccount } from '@/hooks/session/useAccount'
import { useServices } from '@/hooks/session/useServices'
import { useSnackbar } from '@/hooks/shared/useSnackbar'
import { useTheme } from '@/hooks/shared/useTheme'
import { exportData, type ExportFormat } from '@/services/settings/exportData'
import { getErrorMessage } from '@/utils/getErrorMessage'

const FORMATS = [
  { format: 'csv', title: 'Contacts as CSV', subtitle: 'For a spreadsheet or a CRM', icon: Table },
  { format: 'vcard', title: 'Contacts as vCard', subtitle: 'For an address book', icon: BookUser },
  { format: 'wins', title: 'Wins as CSV', subtitle: 'With amounts and referrers', icon: Trophy },
  {
    format: 'json',
    title: 'All records as JSON',
    subtitle: 'With touches, notes and follow-ups',
    icon: Database,
  },
] as const

function ExportFormatList({ onClose }: Pick<SheetProps, 'onClose'>) {
  const account = useAccount()
  const { files } = useServices()
  const { colors } = useTheme()
  const { showSnackbar } = useSnackbar()
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (format: ExportFormat) => exportData(account, files, format),
    onSuccess(outcome) {
      if (outcome === 'downloaded') showSnackbar('Export downloaded')
      if (outcome !== 'cancelled') onClose()
    },
  })
  const spinner = (
    <ActivityIndicator accessible accessibilityLabel="Preparing export" color={colors.accentText} />
  )

  return (
    <>
      <RowGroup>
        {FORMATS.map(({ format, icon, ...rowProps }) => (
          <ListRow
            key={format}
            {...rowProps}
            leading={<IconTile icon={icon} />}
            trailing={isPending && variables === format && spinner}
            isDisabled={isPending}
            onPress={() => mutate(format)}
          />
        ))}
      </RowGroup>
      {error && <Notice icon={CircleAlert} color="error" text={getErrorMessage(error)} />}
    </>
  )
}

export function ExportSheet(props: Pick<SheetProps, 'isVisible' | 'onClose'>) {
  return (
    <Sheet {...props} title="Export" subtitle="Your data is yours, on every plan.">
      <ExportFormatList onClose={props.onClose} />
    </Sheet>
  )
}
