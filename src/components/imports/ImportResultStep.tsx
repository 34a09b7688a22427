import { StackActions, useNavigation } from '@react-navigation/native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useEffect } from 'react'
import { ActivityIndicator } from 'react-native'

import { ImportFailureActions } from '@/components/imports/ImportFailureActions'
import { ImportSummaryView } from '@/components/imports/ImportSummaryView'
import { WizardStep } from '@/components/imports/WizardStep'
import { Button } from '@/components/shared/buttons/Button'
import { ButtonRow } from '@/components/shared/buttons/ButtonRow'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { Notice } from '@/components/shared/feedback/Notice'
import { ProgressBar } from '@/components/shared/feedback/ProgressBar'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { SOURCES } from '@/constants/sources'
import { useImportSummary } from '@/hooks/imports/useImportSummary'
import type { StartImportMutation } from '@/hooks/imports/useStartImport'
import { useGoBack } from '@/hooks/navigation/useGoBack'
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
  const { colors } = useTheme()
  const { data: summary, error, refetch } = useImportSummary(importId)

  const opensPaywall =
    startImport !== undefined && summary?.status === 'done' && summary.overLimitContactCount > 0
  useEffect(() => {
    if (opensPaywall) navigation.navigate('Paywall', { limit: 'contacts' })
  }, [opensPaywall, navigation])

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
      </WizardStep>
    )
  }

  return (
    <WizardStep
      {...stepProps}
      footer={
        <ButtonRow>
          <Button label="Done" variant="secondary" size="large" onPress={goBack} />
          <Button
            label="Pick your key people"
            hasArrow
            onPress={() => navigation.dispatch(StackActions.replace('TierPicker'))}
          />
        </ButtonRow>
      }
    >
      <ImportSummaryView summary={summary} />
    </WizardStep>
  )
}
