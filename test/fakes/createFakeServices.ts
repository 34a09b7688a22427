import type { Session } from '@/services/session/createSession'

import { createFakeBillingServices } from './createFakeBillingServices'
import { createFakeDraftServices } from './createFakeDraftServices'
import { createFakeImportServices } from './createFakeImportServices'
import { createFakeNoteServices } from './createFakeNoteServices'
import { createFakeShellServices } from './createFakeShellServices'

/** The inferred type keeps each fake's own switches visible to tests. */
export function createFakeServices(session: Session) {
  return {
    session,
    ...createFakeShellServices(),
    ...createFakeImportServices(),
    ...createFakeNoteServices(),
    ...createFakeDraftServices(),
    ...createFakeBillingServices(),
  }
}

export type FakeServices = ReturnType<typeof createFakeServices>
