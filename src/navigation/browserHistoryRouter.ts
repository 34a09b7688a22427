import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native'

import type { RootParamList } from '@/types/navigation'

type StackState = StackNavigationState<RootParamList>

/**
 * React Navigation handles the browser's Back as `goBack()` if the lengths of two states differ by
 * one. For any other difference it restores the recorded state, with the screens that were closed.
 */
const VISIT_LENGTH_INCREMENT = 2

/** Whether a `navigate` showed another page without pushing a screen. */
function isVisitWithoutPush(state: StackState, nextState: StackState): boolean {
  if (nextState.index !== state.index) return nextState.index < state.index
  const route = state.routes[state.index]
  const nextRoute = nextState.routes[nextState.index]
  // The tabs record their own history.
  if (route?.name === 'Tabs') return false
  return JSON.stringify(route?.params ?? {}) !== JSON.stringify(nextRoute?.params ?? {})
}

/**
 * Gives every visited page an entry in the browser's history.
 *
 * React Navigation adds an entry when `state.history`, or else the stack, grows, and goes back when
 * it shrinks. A `navigate` that closes screens, as the sidebar does, would erase their entries.
 */
export function createBrowserHistoryRouter<Action extends NavigationAction>(
  stackRouter: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const nextState = stackRouter.getStateForAction(state, action, options)
      if (nextState?.stale !== false || nextState === state || action.type === 'RESET') {
        return nextState
      }
      const isVisit = action.type === 'NAVIGATE' && isVisitWithoutPush(state, nextState)
      const increment = isVisit ? VISIT_LENGTH_INCREMENT : nextState.index - state.index
      const length = (state.history ?? state.routes).length + increment
      return { ...nextState, history: Array.from({ length }, (_, index) => index) }
    },
  }
}
