import { useQuery } from '@tanstack/react-query'

import { useAccount } from '@/hooks/session/useAccount'
import { useUpdateUser } from '@/hooks/settings/useUpdateUser'
import { useUser } from '@/hooks/settings/useUser'
import { useConfirm } from '@/hooks/shared/useConfirm'

export type AssistantConsent = {
  /** The third party whose language model the server can use. */
  host: string
  isAllowed: boolean
  /** Says what the third party would receive, and stores the consent if the user gives it. */
  requestConsent: () => Promise<void>
  withdrawConsent: () => void
}

/** Null if the server uses no third party. Offline, a given consent can still be withdrawn. */
export function useAssistantConsent(): AssistantConsent | null {
  const { api } = useAccount()
  const allowedHost = useUser()?.allowedAssistantHost
  const confirm = useConfirm()
  const { mutate: updateUser } = useUpdateUser()
  const { data: assistant } = useQuery({
    queryKey: ['assistant'],
    queryFn: async () => (await api.getAssistant()).data,
  })
  const host = assistant ? assistant.thirdPartyHost : allowedHost
  if (!host) return null

  return {
    host,
    isAllowed: host === allowedHost,
    async requestConsent() {
      const isConfirmed = await confirm({
        title: 'Let an outside AI write your drafts?',
        message: `For each draft, ${host} would get the name and details of whoever it is for or about, the notes and follow-ups that it is based on, your recent drafts to them, and your name and tone sample. You can turn this off in Settings.`,
        confirmLabel: 'Allow',
        cancelLabel: 'Not now',
      })
      if (isConfirmed) updateUser({ allowedAssistantHost: host })
    },
    withdrawConsent: () => updateUser({ allowedAssistantHost: null }),
  }
}
