import { memo } from 'react'

import { AllowanceNotice } from '@/components/billing/AllowanceNotice'
import { UnsortedNotice } from '@/components/triage/UnsortedNotice'

import { DuplicatesNotice } from './DuplicatesNotice'

export const ContactNotices = memo(function ContactNotices() {
  return (
    <>
      <UnsortedNotice />
      <DuplicatesNotice />
      <AllowanceNotice limit="contacts" />
    </>
  )
})
