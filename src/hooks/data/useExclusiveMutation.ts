import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query'
import { useRef } from 'react'

/** `useMutation` for a write that must not run twice: `mutate` is ignored while one is pending. */
export function useExclusiveMutation<Result, Variables = void>(
  options: Omit<UseMutationOptions<Result, Error, Variables>, 'onSettled'>,
): UseMutationResult<Result, Error, Variables> {
  // A ref, because on a busy thread a second press can arrive before `isPending` renders.
  const isRunning = useRef(false)
  const mutation = useMutation({
    ...options,
    onSettled() {
      isRunning.current = false
    },
  })

  return {
    ...mutation,
    mutate(...mutateArguments) {
      if (isRunning.current || mutation.isPending) return
      isRunning.current = true
      mutation.mutate(...mutateArguments)
    },
    reset() {
      isRunning.current = false
      mutation.reset()
    },
  }
}
