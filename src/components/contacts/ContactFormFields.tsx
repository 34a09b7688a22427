import { Controller, type UseFormReturn, useWatch } from 'react-hook-form'

import { Card } from '@/components/shared/content/Card'
import { Section } from '@/components/shared/content/Section'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { PickerField } from '@/components/shared/fields/PickerField'
import { TagsField } from '@/components/tags/TagsField'
import type { ContactFormOutput, ContactFormValues } from '@/services/contacts/contactForm'
import { TIER_CADENCE_DAYS, TIER_OPTIONS } from '@/utils/contacts/cadence'

type ContactFormFieldsProps = {
  form: UseFormReturn<ContactFormValues, unknown, ContactFormOutput>
  isNew: boolean
}

type TextFieldName = Exclude<keyof ContactFormValues, 'tier' | 'tagIds'>

const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false } as const
const ADDRESS_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const

export function ContactFormFields({ form: { control, setFocus }, isNew }: ContactFormFieldsProps) {
  const tier = useWatch({ control, name: 'tier' })

  // Autofill is off: it would offer the user's own details.
  const bindField = (name: TextFieldName, nextName?: TextFieldName) =>
    ({
      control,
      name,
      autoComplete: 'off',
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: nextName && (() => setFocus(nextName)),
    }) as const

  return (
    <>
      <Card>
        <FormTextField
          {...bindField('name', 'title')}
          {...NAME_INPUT}
          label="Name"
          autoFocus={isNew}
        />
        <FormTextField {...bindField('title', 'company')} {...NAME_INPUT} label="Title" />
        <FormTextField {...bindField('company', 'email')} {...NAME_INPUT} label="Company" />
      </Card>
      <Section label="Details">
        <Card>
          <FormTextField
            {...bindField('email', 'phone')}
            {...ADDRESS_INPUT}
            label="Email"
            keyboardType="email-address"
          />
          <FormTextField
            {...bindField('phone', 'profileUrl')}
            label="Phone"
            keyboardType="phone-pad"
          />
          <FormTextField
            {...bindField('profileUrl', 'birthday')}
            {...ADDRESS_INPUT}
            label="Profile link"
            placeholder="linkedin.com/in/…"
            keyboardType="url"
          />
          <FormTextField
            {...bindField('birthday')}
            label="Birthday"
            hint="Like 3 March. The year is optional."
          />
        </Card>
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
            {...bindField('cadenceDays')}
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
