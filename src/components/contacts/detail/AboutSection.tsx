import { useState } from 'react'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { Card } from '@/components/shared/content/Card'
import { Section } from '@/components/shared/content/Section'

const PREVIEW_LINE_COUNT = 5
const PREVIEW_LENGTH = 240

export function AboutSection({ about }: { about: string | null }) {
  const [isExpanded, setIsExpanded] = useState(false)
  if (!about) return null
  const isLong = about.length > PREVIEW_LENGTH || about.split('\n').length > PREVIEW_LINE_COUNT
  return (
    <Section label="About">
      <Card>
        <AppText selectable numberOfLines={isLong && !isExpanded ? PREVIEW_LINE_COUNT : undefined}>
          {about}
        </AppText>
        {isLong && (
          <Button
            label={isExpanded ? 'Show less' : 'Read all'}
            variant="secondary"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Card>
    </Section>
  )
}
