import Plus from 'lucide-react-native/icons/plus'
import { Fragment, useState } from 'react'
import { Controller, useWatch } from 'react-hook-form'

import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { Card } from '@/components/shared/content/Card'
import { Section } from '@/components/shared/content/Section'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { PickerField } from '@/components/shared/fields/PickerField'
import { TagsField } from '@/components/tags/TagsField'
import {
  CONTACT_FIELDS,
  type ContactFieldName,
  listFieldNames,
} from '@/services/contacts/contactFields'
import type { ContactFormState } from '@/services/contacts/contactForm'
import { TIER_CADENCE_DAYS, TIER_OPTIONS } from '@/utils/contacts/cadence'

import { AlternateFields } from './AlternateFields'
import { getInputProps } from './inputProps'

type ContactFormFieldsProps = { form: ContactFormState; isNew: boolean }

const HEADING_NAMES = listFieldNames('heading')
const MAIN_NAMES = listFieldNames('main')
const EXTRA_NAMES = listFieldNames('extra')

/** An extra field appears when it has text or is asked for, and stays when it is cleared. */
function useExtraFields({ control }: ContactFormState) {
  const texts = useWatch({ control, name: EXTRA_NAMES })
  const [shownNames, setShownNames] = useState<ContactFieldName[]>([])
  const [requestedName, setRequestedName] = useState<ContactFieldName>()
  const newNames = EXTRA_NAMES.filter(
    (name, index) => (texts[index] || name === requestedName) && !shownNames.includes(name),
  )
  if (newNames.length > 0) setShownNames([...shownNames, ...newNames])
  const hiddenNames = EXTRA_NAMES.filter((name) => !shownNames.includes(name))
  return { shownNames, hiddenNames, requestedName, showField: setRequestedName }
}

export function ContactFormFields({ form, isNew }: ContactFormFieldsProps) {
  const { control, setFocus } = form
  const tier = useWatch({ control, name: 'tier' })
  const { shownNames, hiddenNames, requestedName, showField } = useExtraFields(form)
  const detailNames = [...MAIN_NAMES, ...shownNames]
  const focusOrder = [...HEADING_NAMES, ...detailNames]

  function renderField(name: ContactFieldName) {
    const { label, type, hint, placeholder, alternatesName } = CONTACT_FIELDS[name]
    const nextName = focusOrder[focusOrder.indexOf(name) + 1]
    return (
      <Fragment key={name}>
        <FormTextField
          control={control}
          name={name}
          label={label}
          hint={hint}
          placeholder={placeholder}
          autoFocus={name === requestedName || (isNew && name === 'name')}
          returnKeyType={nextName ? 'next' : 'done'}
          submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={nextName && (() => setFocus(nextName))}
          {...getInputProps(type)}
        />
        {alternatesName && (
          <AlternateFields form={form} mainName={name} alternatesName={alternatesName} />
        )}
      </Fragment>
    )
  }

  return (
    <>
      <Card>{HEADING_NAMES.map(renderField)}</Card>
      <Section label="Details">
        <Card>{detailNames.map(renderField)}</Card>
        {hiddenNames.length > 0 && (
          <ChipRow>
            {hiddenNames.map((name) => (
              <Chip
                key={name}
                label={CONTACT_FIELDS[name].label}
                accessibilityLabel={`Add ${CONTACT_FIELDS[name].label.toLowerCase()}`}
                icon={Plus}
                onPress={() => showField(name)}
              />
            ))}
          </ChipRow>
        )}
      </Section>
      <Section label="Keep in touch">
        <Card>
          <Controller
            control={control}
            name="tier"
            render={({ field }) => (
              <PickerField
                label="Tier"
                options={TIER_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            control={control}
            name="cadenceDays"
            autoComplete="off"
            label="Days between touches"
            hint={`Leave empty to use the tier's ${TIER_CADENCE_DAYS[tier]} days.`}
            keyboardType="number-pad"
          />
        </Card>
      </Section>
      <Section label="Tags">
        <Controller
          control={control}
          name="tagIds"
          render={({ field }) => <TagsField tagIds={field.value} onChange={field.onChange} />}
        />
      </Section>
    </>
  )
}
