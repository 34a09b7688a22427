import { useStore } from 'zustand'

import type { SessionState } from '@/stores/sessionStore'

import { useServices } from './useServices'

export function useSession(): SessionState {
  return useStore(useServices().session.store)
}
