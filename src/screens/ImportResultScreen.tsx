import { ImportResultStep } from '@/components/imports/ImportResultStep'
import type { RootScreenProps } from '@/types/navigation'

export function ImportResultScreen({ route }: RootScreenProps<'ImportResult'>) {
  return <ImportResultStep importId={route.params.importId} />
}
