import FileText from 'lucide-react-native/icons/file-text'

import { Chip, ChipRow } from '@/components/shared/buttons/Chip'
import { Section } from '@/components/shared/content/Section'
import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { TEMPLATES_QUERY } from '@/services/templates/templates'
import type { DraftTemplate } from '@/types/drafts'

const MAX_SUGGESTION_COUNT = 3

/** For when the assistant wrote nothing, as offline or after the day's free drafts. */
export function TemplateSuggestions({ onSelect }: { onSelect: (template: DraftTemplate) => void }) {
  const templates = useLocalQuery(TEMPLATES_QUERY).data ?? []
  if (templates.length === 0) return null
  return (
    <Section label="Start from a template">
      <ChipRow>
        {templates.slice(0, MAX_SUGGESTION_COUNT).map((template) => (
          <Chip
            key={template.id}
            label={template.name}
            icon={FileText}
            size="large"
            onPress={() => onSelect(template)}
          />
        ))}
      </ChipRow>
    </Section>
  )
}
