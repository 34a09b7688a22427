import type { DraftServices } from '@/services/device/createDraftServices'

export function createFakeDraftServices(): DraftServices {
  return {}
}
