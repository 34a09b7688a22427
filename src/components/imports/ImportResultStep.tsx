import { StackActions, useNavigation } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { ActivityIndicator } from 'react-native'

import { CalendarSummaryView } from '@/components/calendar/CalendarSummaryView'
import { ImportFailureActions } from '@/components/imports/ImportFailureActions'
import { ImportSummaryView } from '@/components/imports/ImportSummaryView'
import { UndoImportRow } from '@/components/imports/result/UndoImportRow'
import { UndoneImport } from '@/components/imports/result/UndoneImport'
import { WizardStep } from '@/components/imports/WizardStep'
import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { Notice } from '@/components/shared/feedback/Notice'
import { ProgressBar } from '@/components/shared/feedback/ProgressBar'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { SOURCES } from '@/constants/sources'
import { useImportSummary } from '@/hooks/imports/useImportSummary'
import type { StartImportMutation } from '@/hooks/imports/useStartImport'
import { useGoBack } from '@/hooks/navigation/useGoBack'
import { useSession } from '@/hooks/session/useSession'
import { useTheme } from '@/hooks/shared/useTheme'
import { formatImportProgress, getImportProgress } from '@/services/sources/sourceStatus'
import { getErrorMessage } from '@/utils/getErrorMessage'

type ImportResultStepProps = {
  importId: string
  /** The mutation that started the import. It is absent when an earlier import is opened. */
  startImport?: StartImportMutation
}

export function ImportResultStep({ importId, startImport }: ImportResultStepProps) {
  const navigation = useNavigation()
  const goBack = useGoBack()
  const { needsOnboarding } = useSession()
  const { colors } = useTheme()
  const { data: summary, error, refetch } = useImportSummary(importId)

  const stepProps = {
    sourceName: summary ? SOURCES[summary.kind].label : 'Import',
    stepNumber: startImport && (3 as const),
  }

  if (!summary) {
    return (
      <WizardStep {...stepProps}>
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SkeletonRows />}
      </WizardStep>
    )
  }

  const doneButton = <Button label="Done" hasArrow onPress={goBack} />

  if (summary.undoStatus === 'running' || summary.undoStatus === 'done') {
    return (
      <WizardStep sourceName={stepProps.sourceName} footer={doneButton}>
        <UndoneImport summary={summary} />
      </WizardStep>
    )
  }

  if (summary.status === 'importing') {
    const { icon, color } = SOURCES[summary.kind]
    return (
      <WizardStep
        {...stepProps}
        footer={
          <Button
            label="Finish in the background"
            variant="secondary"
            size="large"
            onPress={goBack}
          />
        }
      >
        {error && (
          <Notice icon={CloudOff} color="tierWarm" text="You're offline. The import carries on." />
        )}
        <EmptyState
          icon={icon}
          color={color}
          title={formatImportProgress(summary)}
          message="It carries on if you leave this screen."
        >
          {summary.totalCount > 0 ? (
            <ProgressBar label="Import" progress={getImportProgress(summary)} />
          ) : (
            <ActivityIndicator
              accessible
              accessibilityLabel="Importing"
              color={colors.accentText}
            />
          )}
        </EmptyState>
      </WizardStep>
    )
  }

  if (summary.status === 'failed') {
    return (
      <WizardStep
        {...stepProps}
        footer={<ImportFailureActions summary={summary} startImport={startImport} />}
      >
        <EmptyState
          icon={CircleAlert}
          color="error"
          title="That didn't work"
          message={getErrorMessage(summary.error)}
        />
        {summary.undoStatus === 'available' && (
          <RowGroup>
            <UndoImportRow summary={summary} />
          </RowGroup>
        )}
      </WizardStep>
    )
  }

  return (
    <WizardStep
      {...stepProps}
      footer={
        // Onboarding has the picker as its next step.
        needsOnboarding ? (
          doneButton
        ) : (
          <ButtonRow>
            <Button label="Done" variant="secondary" size="large" onPress={goBack} />
            <Button
              label="Pick your key people"
              hasArrow
              onPress={() => navigation.dispatch(StackActions.replace('TierPicker'))}
            />
          </ButtonRow>
        )
      }
    >
      {summary.kind === 'calendar' ? (
        <CalendarSummaryView summary={summary} />
      ) : (
        <ImportSummaryView summary={summary} />
      )}
    </WizardStep>
  )
}
