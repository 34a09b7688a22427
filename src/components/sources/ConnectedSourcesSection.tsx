import { Section } from '@/components/shared/content/Section'
import { SourceList } from '@/components/sources/SourceList'

export function ConnectedSourcesSection() {
  return (
    <Section label="Connected sources">
      <SourceList />
    </Section>
  )
}
