import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { useFieldArray, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { FormTextField } from '@/components/shared/fields/FormTextField'
import { ActionMenu } from '@/components/shared/overlays/ActionMenu'
import { MAX_ALTERNATE_COUNT } from '@/constants/fieldLimits'
import { spacing } from '@/constants/theme'
import {
  type AlternatesName,
  CONTACT_FIELDS,
  type ContactFieldName,
} from '@/services/contacts/contactFields'
import type { ContactFormState } from '@/services/contacts/contactForm'

import { getInputProps } from './inputProps'

type AlternateFieldsProps = {
  form: ContactFormState
  mainName: ContactFieldName
  alternatesName: AlternatesName
}

/** The further emails or phones, below the main one. */
export function AlternateFields({ form, mainName, alternatesName }: AlternateFieldsProps) {
  const { control } = form
  const { label, type } = CONTACT_FIELDS[mainName]
  const noun = label.toLowerCase()
  const { fields, append, remove } = useFieldArray({ control, name: alternatesName })
  const hasMainValue = useWatch({ control, name: mainName }).trim() !== ''

  function swapWithMainValue(index: number) {
    const alternateName = `${alternatesName}.${index}.text` as const
    const [mainText, alternateText] = form.getValues([mainName, alternateName])
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted }
    form.setValue(mainName, alternateText, options)
    form.setValue(alternateName, mainText, options)
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.row}>
          <View style={styles.input}>
            <FormTextField
              {...getInputProps(type)}
              control={control}
              name={`${alternatesName}.${index}.text`}
              label={`${label} ${index + 2}`}
            />
          </View>
          <View style={styles.menu}>
            <ActionMenu
              title={`${label} ${index + 2}`}
              label={`${label} ${index + 2} actions`}
              variant="plain"
              actions={[
                {
                  label: `Make this the main ${noun}`,
                  description: 'Drafts and shortcuts use the main one.',
                  icon: ArrowUp,
                  onPress: () => swapWithMainValue(index),
                },
                { label: 'Remove', icon: Trash, isDestructive: true, onPress: () => remove(index) },
              ]}
            />
          </View>
        </View>
      ))}
      {hasMainValue && fields.length < MAX_ALTERNATE_COUNT && (
        <Button
          label={`Add another ${noun}`}
          variant="text"
          icon={Plus}
          onPress={() => append({ text: '' })}
          style={styles.addButton}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  input: { flex: 1 },
  // Lines the button up with the input, below the field's label.
  menu: { marginTop: spacing.xl, marginRight: -spacing.md },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm, marginLeft: -spacing.sm },
})
