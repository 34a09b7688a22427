import { useCallback, useLayoutEffect, useRef } from 'react'

/** Returns an event handler whose identity never changes, so that memoized children skip renders. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...callbackArguments: Arguments) => void,
): (...callbackArguments: Arguments) => void {
  const callbackRef = useRef(callback)
  useLayoutEffect(() => {
    callbackRef.current = callback
  })
  return useCallback((...callbackArguments) => callbackRef.current(...callbackArguments), [])
}
