import type { ReactNode } from 'react'

export type FormScopeProps = {
  /** Called for the Enter key in a browser. Leave it out while the form cannot be saved. */
  onSubmit?: () => unknown
  children: ReactNode
}

/** On a phone, each field decides what its return key does; see FormScope.web.tsx. */
export function FormScope({ children }: FormScopeProps) {
  return children
}
