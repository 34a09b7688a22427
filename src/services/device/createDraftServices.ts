export type DraftServices = Record<never, never>

export function createDraftServices(): DraftServices {
  return {}
}
