import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'

import { useAccount } from '@/hooks/session/useAccount'
import { generateDraft } from '@/services/drafts/drafts'
import type { EditableDraft } from '@/types/drafts'
import type { DraftCreation } from '@/types/generated'

export type DraftRequest = Omit<DraftCreation, 'id'>

export type DraftGeneration = {
  /** True until the first request. */
  isIdle: boolean
  pendingRequest: DraftRequest | null
  failure: { request: DraftRequest; error: Error } | null
  /** Ignored while another request is pending. */
  requestDraft: (request: DraftRequest) => void
}

export function useDraftGeneration(onGenerated: (draft: EditableDraft) => void): DraftGeneration {
  const account = useAccount()
  // `mutation.isPending` ends a render after the text shows, which would ignore a tap on that text.
  const [pendingRequest, setPendingRequest] = useState<DraftRequest | null>(null)
  const mutation = useMutation({
    mutationFn: ({ id, request }: { id: string; request: DraftRequest }) =>
      generateDraft(account, { ...request, id }),
    onSettled(draft) {
      if (draft) onGenerated(draft)
      setPendingRequest(null)
    },
  })

  function requestDraft(request: DraftRequest) {
    if (pendingRequest) return
    setPendingRequest(request)
    // A request that timed out may have succeeded, so its retry keeps the id and uses no quota.
    const isRetry =
      mutation.isError && JSON.stringify(mutation.variables.request) === JSON.stringify(request)
    mutation.mutate({ id: isRetry ? mutation.variables.id : account.createId(), request })
  }

  return {
    isIdle: mutation.isIdle,
    pendingRequest,
    failure: mutation.isError
      ? { request: mutation.variables.request, error: mutation.error }
      : null,
    requestDraft,
  }
}
