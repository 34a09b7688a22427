import { useNavigation, usePreventRemove } from '@react-navigation/native'

const BACK_ACTION_TYPES = ['GO_BACK', 'POP']

/** While `hasPreviousStep`, every back button and gesture calls `onBack` and keeps the screen. */
export function useStepBack(hasPreviousStep: boolean, onBack: () => void): void {
  const navigation = useNavigation()
  usePreventRemove(hasPreviousStep, ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) onBack()
    else navigation.dispatch(data.action)
  })
}
