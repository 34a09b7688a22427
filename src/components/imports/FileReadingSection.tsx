import FileText from 'lucide-react-native/icons/file-text'
import Languages from 'lucide-react-native/icons/languages'
import Table from 'lucide-react-native/icons/table'
import { useState } from 'react'

import { OptionSheet } from '@/components/imports/OptionSheet'
import { IconTile } from '@/components/shared/content/IconTile'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { SOURCES } from '@/constants/sources'
import { TEXT_ENCODING_NAMES, TEXT_ENCODINGS } from '@/constants/textEncodings'
import type { FilePreview, FileReading } from '@/services/sources/previewFile'
import type { FileKind } from '@/types/sources'
import { formatCount } from '@/utils/text'

const ENCODING_OPTIONS = TEXT_ENCODING_NAMES.map((value) => ({
  value,
  label: TEXT_ENCODINGS[value].label,
}))

type FileReadingSectionProps = {
  kind: FileKind
  preview: FilePreview
  onRead: (reading: FileReading) => void
}

/** The file, its sheet and its accented names, with ways to read it differently. */
export function FileReadingSection({ kind, preview, onRead }: FileReadingSectionProps) {
  const { reading, accentedNames, encoding, sheetName, sheetNames } = preview
  const [openSheet, setOpenSheet] = useState<'encoding' | 'sheetName' | null>(null)
  const closeSheet = () => setOpenSheet(null)
  const names = accentedNames.join(' · ')

  return (
    <>
      <RowGroup>
        <ListRow
          title={reading.file.name}
          subtitle={formatCount(preview.dataRowCount, kind === 'crm_csv' ? 'row' : 'contact')}
          numberOfLines={2}
          leading={<IconTile icon={FileText} color={SOURCES[kind].color} />}
        />
        {sheetName && sheetNames.length > 1 && (
          <ListRow
            title={sheetName}
            subtitle={`One of ${sheetNames.length} sheets. Choose another`}
            leading={<IconTile icon={Table} color="textSecondary" />}
            hasChevron
            onPress={() => setOpenSheet('sheetName')}
          />
        )}
        {accentedNames.length > 0 && (
          <ListRow
            title={names}
            subtitle={encoding ? 'Letters look wrong? Fix them' : 'Names as we read them'}
            numberOfLines={3}
            leading={<IconTile icon={Languages} color="textSecondary" />}
            hasChevron={Boolean(encoding)}
            onPress={encoding ? () => setOpenSheet('encoding') : undefined}
          />
        )}
      </RowGroup>
      <OptionSheet
        isVisible={openSheet === 'sheetName'}
        title="Which sheet has your contacts?"
        options={sheetNames.map((name) => ({ value: name, label: name }))}
        selectedValue={sheetName}
        onSelect={(value) => onRead({ ...reading, sheetName: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={openSheet === 'encoding'}
        title="Text encoding"
        subtitle="Choose the alphabet of the computer that saved the file."
        options={ENCODING_OPTIONS}
        selectedValue={encoding}
        onSelect={(value) => onRead({ ...reading, encoding: value })}
        onClose={closeSheet}
      />
    </>
  )
}
