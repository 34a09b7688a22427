import Trash from 'lucide-react-native/icons/trash'
import { useController } from 'react-hook-form'

import { Button } from '@/components/shared/buttons/Button'
import { DateField } from '@/components/shared/fields/DateField'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { FormSheet } from '@/components/shared/forms/FormSheet'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useRecord } from '@/hooks/data/useRecord'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useRecordForm } from '@/hooks/forms/useRecordForm'
import { useAccount } from '@/hooks/session/useAccount'
import { useOpenCount } from '@/hooks/shared/useOpenCount'
import { useToday } from '@/hooks/shared/useToday'
import { useLogWin } from '@/hooks/wins/useLogWin'
import type { WinSuggestion } from '@/services/wins/winOffers'
import {
  buildDefaultCurrencyQuery,
  createWinFormSchema,
  deleteWin,
  updateWin,
} from '@/services/wins/wins'
import type { Contact } from '@/types/contacts'
import type { Win } from '@/types/wins'
import { formatPlainAmount } from '@/utils/money'

import { AmountFields } from './AmountFields'
import { ReferrerField } from './ReferrerField'

type WinFormSheetProps = {
  contactId: string
  /** The win to edit. Without it the sheet logs one. */
  win?: Win
  /** The values that a new win starts with. */
  suggestion?: WinSuggestion | null
  isVisible: boolean
  onClose: () => void
}

type WinFormProps = WinFormSheetProps & { contact: Contact; defaultCurrency: string }

function WinForm({ contact, win, suggestion, defaultCurrency, isVisible, onClose }: WinFormProps) {
  const account = useAccount()
  const today = useToday()
  const writeWithUndo = useUndoableWrite()
  const logWin = useLogWin()
  const money = win ?? suggestion?.money
  const form = useRecordForm({
    target: { formName: 'win', recordId: win?.id, contactId: contact.id },
    // A win that was logged in a time zone further east stays editable.
    schema: createWinFormSchema(win && win.wonOn > today ? win.wonOn : today),
    initialValues: {
      text: (win ?? suggestion)?.text ?? '',
      wonOn: (win ?? suggestion)?.wonOn ?? today,
      amount: money?.amount ? formatPlainAmount(money.amount) : '',
      currency: money?.currency ?? defaultCurrency,
      referredByContactId: suggestion?.referrer?.id ?? contact.referredByContactId,
    },
    isOpen: isVisible,
    async save(values, changedValues) {
      if (win) await updateWin(account, win, values, changedValues)
      else {
        const isReferrerSet =
          Boolean(suggestion?.referrer) || 'referredByContactId' in changedValues
        await logWin(contact.id, values, isReferrerSet)
      }
    },
    onSaved: () => onClose(),
  })
  const { control } = form
  const wonOn = useController({ control, name: 'wonOn' })
  const { field: referrerId } = useController({ control, name: 'referredByContactId' })

  function removeWin(winId: string) {
    form.input.clear()
    onClose()
    void writeWithUndo(deleteWin(account, winId), 'Win deleted')
  }

  return (
    <FormSheet
      form={form}
      isVisible={isVisible}
      title={win ? 'Edit win' : 'Log a win'}
      subtitle={contact.name}
      submitLabel="Save win"
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label="What you won"
        placeholder="Brand refresh"
        autoFocus={!win && !suggestion}
      />
      <AmountFields control={control} />
      <DateField
        label="When"
        value={wonOn.field.value}
        maximumDate={today}
        error={wonOn.fieldState.error?.message}
        onChange={wonOn.field.onChange}
      />
      <ReferrerField
        contactId={contact.id}
        referrerId={referrerId.value}
        onChange={referrerId.onChange}
      />
      {win && (
        <Button label="Delete win" variant="quiet" icon={Trash} onPress={() => removeWin(win.id)} />
      )}
    </FormSheet>
  )
}

export function WinFormSheet(props: WinFormSheetProps) {
  const openCount = useOpenCount(props.isVisible)
  const contact = useRecord('contacts', props.contactId).data
  const defaultCurrency = useLocalQuery(buildDefaultCurrencyQuery()).data
  if (openCount === 0 || !contact || !defaultCurrency) return null
  return <WinForm key={openCount} {...props} contact={contact} defaultCurrency={defaultCurrency} />
}
