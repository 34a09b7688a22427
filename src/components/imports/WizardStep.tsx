import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'

import { AppText } from '@/components/shared/content/AppText'
import { Notice } from '@/components/shared/feedback/Notice'
import type { FormScopeProps } from '@/components/shared/forms/FormScope'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { getErrorMessage } from '@/utils/getErrorMessage'

const STEP_COUNT = 3

type WizardStepProps = Pick<FormScopeProps, 'onSubmit'> & {
  sourceName: string
  stepNumber?: 1 | 2 | 3
  /** Shown above the footer, so that it is visible beside the button that caused it. */
  error?: unknown
  footer?: ReactNode
  children: ReactNode
}

/** The scaffold of the pick, review and result steps of an import. */
export function WizardStep(props: WizardStepProps) {
  const { sourceName, stepNumber, error, footer, onSubmit, children } = props
  const stepLabel = stepNumber && (
    <AppText variant="label">{`Step ${stepNumber} of ${STEP_COUNT}`}</AppText>
  )
  return (
    <Screen
      onSubmit={onSubmit}
      header={<StackHeader title={sourceName} actions={stepLabel} />}
      footer={
        footer && (
          <>
            {error ? (
              <Notice icon={CircleAlert} color="error" text={getErrorMessage(error)} />
            ) : null}
            {footer}
          </>
        )
      }
    >
      {children}
    </Screen>
  )
}
