import type { DraftServices } from '@/services/device/createDraftServices'

export function createFakeDraftServices(): DraftServices {
  return {
    openUrl: jest.fn(async () => {}),
    openWebPage: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
  }
}
