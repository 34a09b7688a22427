import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import { Button } from '@/components/shared/buttons/Button'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { Sheet } from '@/components/shared/overlays/Sheet'
import { useAccount } from '@/hooks/session/useAccount'
import { type BriefcaseItem, renameBriefcaseFile } from '@/services/briefcase/briefcaseFiles'
import { createTextSchema } from '@/services/forms/createTextSchema'
import { splitFileName } from '@/utils/files/fileNames'
import { getErrorMessage } from '@/utils/getErrorMessage'

// With the longest extension, this stays within the server's 255 characters.
const MAX_BASE_NAME_LENGTH = 240

const renameSchema = z.object({
  baseName: createTextSchema(MAX_BASE_NAME_LENGTH)
    .min(1, 'Give the file a name')
    .transform((name) => name.replace(/\p{Cc}/gu, ' ')),
})

type RenameFileSheetProps = { item: BriefcaseItem; isVisible: boolean; onClose: () => void }

/** Keeps the extension, because the apps that receive the file open it by that. */
export function RenameFileSheet({ item, isVisible, onClose }: RenameFileSheetProps) {
  const account = useAccount()
  const { baseName, extension } = splitFileName(item.name)
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(renameSchema),
    values: { baseName },
  })

  function closeSheet() {
    reset({ baseName })
    onClose()
  }

  const saveName = handleSubmit(async (values) => {
    const hasExtension = values.baseName.toLowerCase().endsWith(extension.toLowerCase())
    const name = hasExtension ? values.baseName : values.baseName + extension
    try {
      if (name !== item.name) await renameBriefcaseFile(account, item.id, name)
      closeSheet()
    } catch (error) {
      setError('baseName', { message: getErrorMessage(error) })
    }
  })

  return (
    <Sheet
      isVisible={isVisible}
      title="Rename file"
      hasChanges={formState.isDirty}
      onClose={closeSheet}
      onSubmit={formState.isSubmitting ? undefined : saveName}
      footer={
        <Button label="Save" size="large" isLoading={formState.isSubmitting} onPress={saveName} />
      }
    >
      <FormTextField
        control={control}
        name="baseName"
        label="Name"
        hint={`People you share it with see this name${extension && `, ending in ${extension}`}.`}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
    </Sheet>
  )
}
