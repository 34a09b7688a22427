import FileText from 'lucide-react-native/icons/file-text'
import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { IconButton } from '@/components/shared/buttons/IconButton'
import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { EmptyState } from '@/components/shared/feedback/EmptyState'
import { ErrorState } from '@/components/shared/feedback/ErrorState'
import { SkeletonRows } from '@/components/shared/feedback/Skeleton'
import { Screen } from '@/components/shared/layout/Screen'
import { ScreenTitle } from '@/components/shared/layout/ScreenTitle'
import { StackHeader } from '@/components/shared/layout/StackHeader'
import { TemplateFormSheet } from '@/components/templates/TemplateFormSheet'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { useUndoableWrite } from '@/hooks/data/useUndoableWrite'
import { useAccount } from '@/hooks/session/useAccount'
import { deleteTemplate, TEMPLATES_QUERY } from '@/services/templates/templates'
import type { DraftTemplate } from '@/types/drafts'

export function TemplatesScreen() {
  const account = useAccount()
  const writeWithUndo = useUndoableWrite()
  const { data: templates, error, refetch } = useLocalQuery(TEMPLATES_QUERY)
  const [form, setForm] = useState<{ isVisible: boolean; template?: DraftTemplate }>({
    isVisible: false,
  })
  const startCreating = () => setForm({ isVisible: true })

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refetch} />
    if (!templates) return <SkeletonRows rowCount={3} />
    if (templates.length === 0) {
      return (
        <EmptyState
          icon={FileText}
          title="No templates yet"
          message="Write a message once and send it to anyone, with their name filled in."
        >
          <Button label="Write a template" hasArrow onPress={startCreating} />
        </EmptyState>
      )
    }
    return (
      <RowGroup>
        {templates.map((template) => (
          <ListRow
            key={template.id}
            title={template.name}
            subtitle={template.body.replace(/\s+/g, ' ')}
            numberOfLines={2}
            onPress={() => setForm({ isVisible: true, template })}
            actions={
              <IconButton
                icon={Trash}
                label={`Delete ${template.name}`}
                variant="plain"
                onPress={() =>
                  writeWithUndo(deleteTemplate(account, template.id), 'Template deleted')
                }
              />
            }
          />
        ))}
      </RowGroup>
    )
  }

  const addButton = (
    <IconButton icon={Plus} label="New template" variant="filled" onPress={startCreating} />
  )

  return (
    <Screen header={<StackHeader actions={addButton} />}>
      <ScreenTitle
        title="Templates"
        description={
          templates?.length ? 'Choose one to edit it. Use it from any draft.' : undefined
        }
      />
      {renderContent()}
      <TemplateFormSheet {...form} onClose={() => setForm({ ...form, isVisible: false })} />
    </Screen>
  )
}
