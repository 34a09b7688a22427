import { Button } from '@/components/shared/buttons/Button'
import type { StartImportMutation } from '@/hooks/imports/useStartImport'
import type { ImportContent } from '@/services/sources/importContent'
import { formatCount } from '@/utils/text'

type ImportButtonProps = {
  startImport: StartImportMutation
  content: ImportContent
  contactCount: number
  isDisabled?: boolean
}

export function ImportButton({
  startImport,
  content,
  contactCount,
  isDisabled,
}: ImportButtonProps) {
  return (
    <Button
      label={startImport.isError ? 'Retry' : `Import ${formatCount(contactCount, 'contact')}`}
      hasArrow
      isLoading={startImport.isPending}
      isDisabled={isDisabled}
      onPress={() => startImport.mutate(content)}
    />
  )
}
