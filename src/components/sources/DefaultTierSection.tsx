import { Section } from '@/components/shared/content/Section'
import { SegmentedControl } from '@/components/shared/fields/SegmentedControl'
import { useDefaultTier } from '@/hooks/imports/useDefaultTier'

const LABEL = 'Keep in touch by default'
const OPTIONS = [
  { value: 'top', label: 'Weekly' },
  { value: 'warm', label: 'Monthly' },
  { value: 'other', label: 'Quarterly' },
] as const

export function DefaultTierSection() {
  const [tier, setTier] = useDefaultTier()
  const footnote =
    tier === 'top'
      ? 'Weekly suits a short list. For a whole network, choose Quarterly.'
      : 'You pick your best clients for weekly afterwards.'
  return (
    <Section label={LABEL} footnote={footnote}>
      <SegmentedControl label={LABEL} options={OPTIONS} value={tier} onChange={setTier} />
    </Section>
  )
}
