import type { ImportServices } from '@/services/device/createImportServices'

export function createFakeImportServices(): ImportServices {
  return {}
}
