export type ImportServices = Record<never, never>

export function createImportServices(): ImportServices {
  return {}
}
