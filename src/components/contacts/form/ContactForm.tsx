import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'

import { AllowanceNotice } from '@/components/billing/AllowanceNotice'
import { Button } from '@/components/shared/buttons/Button'
import { SaveErrorNotice } from '@/components/shared/feedback/SaveErrorNotice'
import { RestoredInputNotice } from '@/components/shared/forms/RestoredInputNotice'
import { Screen } from '@/components/shared/layout/Screen'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { useExclusiveMutation } from '@/hooks/data/useExclusiveMutation'
import { useUnsavedInput } from '@/hooks/forms/useUnsavedInput'
import { useDiscardGuard } from '@/hooks/navigation/useDiscardGuard'
import { useAccount } from '@/hooks/session/useAccount'
import {
  buildContactFormValues,
  type ContactFormOutput,
  createContactFormSchema,
} from '@/services/contacts/contactForm'
import { type ContactSnapshot, createContact, updateContact } from '@/services/contacts/saveContact'

import { ContactFormFields } from './ContactFormFields'

type ContactFormProps = {
  /** Null for a new contact. */
  snapshot: ContactSnapshot | null
  phoneRegion: string
  onSaved: (contactId: string) => void
}

export function ContactForm({ snapshot, phoneRegion, onSaved }: ContactFormProps) {
  const account = useAccount()
  const tagIds = snapshot?.tagLinks.map((link) => link.tagId) ?? []
  const form = useForm({
    resolver: zodResolver(createContactFormSchema(phoneRegion, snapshot?.contact)),
    defaultValues: buildContactFormValues(snapshot?.contact ?? null, tagIds, phoneRegion),
  })
  const contactId = snapshot?.contact.id
  const input = useUnsavedInput(form, { formName: 'contact', recordId: contactId, contactId })
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty, { onDiscard: input.clear })

  async function saveContact(values: ContactFormOutput): Promise<string> {
    if (!snapshot) return createContact(account, values)
    await updateContact(account, snapshot, values)
    return snapshot.contact.id
  }

  const save = useExclusiveMutation({
    mutationFn: (values: ContactFormOutput) => input.runSave(() => saveContact(values)),
    onSuccess(savedId) {
      allowLeaving()
      onSaved(savedId)
    },
  })

  const isSaving = save.isPending || save.isSuccess
  const submit = form.handleSubmit((values) => save.mutate(values))

  return (
    <Screen
      onSubmit={isSaving ? undefined : submit}
      header={<StackHeader title={snapshot ? 'Edit contact' : 'New contact'} isDismissible />}
      footer={
        <>
          <SaveErrorNotice error={save.error} />
          <Button label="Save contact" hasArrow isLoading={isSaving} onPress={submit} />
        </>
      }
    >
      {!snapshot && <AllowanceNotice limit="contacts" />}
      <RestoredInputNotice input={input} />
      <ContactFormFields form={form} isNew={!snapshot} />
    </Screen>
  )
}
