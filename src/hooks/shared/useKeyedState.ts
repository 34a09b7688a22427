import { useState } from 'react'

/** State that returns to `initialValue` when `key` changes, without remounting the component. */
export function useKeyedState<Value>(
  key: string,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const [state, setState] = useState<{ key: string; value: Value } | null>(null)
  if (state && state.key !== key) setState(null)

  function setValue(value: Value) {
    setState((current) =>
      current?.key === key && current.value === value ? current : { key, value },
    )
  }

  return [state?.key === key ? state.value : initialValue, setValue]
}
