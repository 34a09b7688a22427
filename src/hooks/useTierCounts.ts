import { useLocalQuery } from '@/hooks/useLocalQuery'
import { countContacts, DEFAULT_CRITERIA } from '@/services/contacts/listContacts'

export function useTierCounts(): { top: number; warm: number } {
  const { data } = useLocalQuery({
    queryKey: ['tierCounts'],
    tables: ['contacts'],
    read: async (database) => ({
      top: await countContacts(database, { ...DEFAULT_CRITERIA, tiers: ['top'] }),
      warm: await countContacts(database, { ...DEFAULT_CRITERIA, tiers: ['warm'] }),
    }),
  })
  return data ?? { top: 0, warm: 0 }
}
