import { useMemo, useState } from 'react'
import { type Control, useController } from 'react-hook-form'

import { FormTextField } from '@/components/shared/fields/FormTextField'
import { PickerField } from '@/components/shared/fields/PickerField'
import type { WinFormValues } from '@/services/wins/wins'
import { formatAmount, formatPlainAmount } from '@/utils/money'
import { CURRENCY_CODES } from '@/utils/wins/currencies'
import { parseAmount } from '@/utils/wins/parseAmount'

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP']
const MAX_AMOUNT_LENGTH = 40

/** A currency that is typed with the amount, as in "€900", replaces the chosen one. */
export function AmountFields({ control }: { control: Control<WinFormValues> }) {
  const { field: amount } = useController({ control, name: 'amount' })
  const { field: currency } = useController({ control, name: 'currency' })
  const [initialCurrency] = useState(currency.value)
  const money = parseAmount(amount.value, currency.value)
  const options = useMemo(() => {
    const codes = new Set([initialCurrency, ...COMMON_CURRENCIES, ...CURRENCY_CODES])
    return [...codes].map((code) => ({ value: code, label: code }))
  }, [initialCurrency])

  function chooseCurrency(code: string) {
    currency.onChange(code)
    if (money) amount.onChange(formatPlainAmount(money.amount))
  }

  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label="Amount"
        placeholder="60k or 1,200.50"
        hint={money ? `Saves as ${formatAmount(money.amount, money.currency)}` : 'Optional'}
        // A decimal pad has no "k", and only its region's separator.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_AMOUNT_LENGTH}
      />
      {amount.value !== '' && (
        <PickerField
          label="Currency"
          options={options}
          value={money?.currency ?? currency.value}
          onChange={chooseCurrency}
        />
      )}
    </>
  )
}
