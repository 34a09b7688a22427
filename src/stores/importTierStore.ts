import { create } from 'zustand'

import type { Tier } from '@/types/contacts'

/** The tier chosen for an import, by the key of its route, which no later route has again. */
export const useImportTierStore = create<Partial<Record<string, Tier>>>(() => ({}))
