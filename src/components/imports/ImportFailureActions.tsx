import { Button } from '@/components/shared/buttons/Button'
import { useSourceActions } from '@/hooks/imports/useSourceActions'
import { useSourceConnections } from '@/hooks/imports/useSourceConnections'
import type { StartImportMutation } from '@/hooks/imports/useStartImport'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { needsNewAccountDetails } from '@/services/sources/sourceStatus'
import type { ImportSummary } from '@/types/generated'

type ImportFailureActionsProps = { summary: ImportSummary; startImport?: StartImportMutation }

export function ImportFailureActions({ summary, startImport }: ImportFailureActionsProps) {
  const goBack = useGoBack()
  const actions = useSourceActions()
  const connection = useSourceConnections().data?.find(({ kind }) => kind === summary.kind)

  function retryEarlierImport() {
    goBack()
    if (connection) actions.retrySource({ ...connection, error: summary.error })
    else actions.openWizard(summary.kind)
  }

  if (!startImport?.isSuccess) return <Button label="Retry" hasArrow onPress={retryEarlierImport} />
  // Resetting the mutation returns the wizard to its previous step, with the input unchanged.
  if (needsNewAccountDetails(summary.error)) {
    return <Button label="Retry" hasArrow onPress={startImport.reset} />
  }
  return (
    <>
      <Button label="Retry" hasArrow onPress={() => startImport.mutate(startImport.variables)} />
      <Button label="Change details" variant="quiet" onPress={startImport.reset} />
    </>
  )
}
