import { ImportResultStep } from '@/components/imports/ImportResultStep'
import { PhonePermissionStep } from '@/components/imports/PhonePermissionStep'
import { PhoneReviewStep } from '@/components/imports/PhoneReviewStep'
import { useContactsPermission } from '@/hooks/imports/useContactsPermission'
import { useStartImport } from '@/hooks/imports/useStartImport'

export function ImportPhoneScreen() {
  const { permission, requestPermission } = useContactsPermission()
  const startImport = useStartImport('phone')

  if (startImport.isSuccess) {
    return <ImportResultStep importId={startImport.data} startImport={startImport} />
  }
  if (permission === 'granted' || permission === 'limited') {
    return <PhoneReviewStep isLimited={permission === 'limited'} startImport={startImport} />
  }
  return <PhonePermissionStep permission={permission} onRequest={() => void requestPermission()} />
}
