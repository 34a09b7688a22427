import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { Component, type ReactNode } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { Screen } from '@/components/shared/layout/Screen'

/** Replaces a tree that failed to render with a screen that mounts it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  override render() {
    if (!this.state.hasError) return this.props.children
    return (
      <Screen>
        <EmptyState
          icon={CircleAlert}
          color="error"
          title="Something went wrong"
          message="Everything you saved is safe."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Screen>
    )
  }
}
