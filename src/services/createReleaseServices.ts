import { createBillingServices } from './device/createBillingServices'
import { createDraftServices } from './device/createDraftServices'
import { createImportServices } from './device/createImportServices'
import { createNoteServices } from './device/createNoteServices'
import { createShellServices } from './device/createShellServices'
import { createDevicePlatform } from './session/createDevicePlatform'
import { createSession } from './session/createSession'
import type { Services } from './types'

export function createReleaseServices({ apiBaseUrl }: { apiBaseUrl: string }): Services {
  return {
    session: createSession(createDevicePlatform(apiBaseUrl)),
    ...createShellServices(),
    ...createImportServices(),
    ...createNoteServices(),
    ...createDraftServices(),
    ...createBillingServices(),
  }
}
