import { ListRow } from '@/components/shared/content/ListRow'
import { RowGroup } from '@/components/shared/content/RowGroup'
import { Section } from '@/components/shared/content/Section'
import type { ImportIssue, IssueCode } from '@/types/generated'
import { formatNumber, joinPresent } from '@/utils/text'

const ISSUE_LABELS: Record<IssueCode, string> = {
  no_contact_data: 'No name or email',
  group_card: 'A group, not a person',
  deleted_contact: 'You deleted them earlier',
  contact_limit_reached: 'Past the limit of 100,000 contacts',
  unreadable_event: 'Calendar event that could not be read',
  unreadable_record: "Card or message that the server couldn't send",
  invalid_email: "Email that isn't valid",
  invalid_phone: "Phone number that isn't valid",
  invalid_profile_url: "Profile link that isn't valid",
  invalid_date: "Date we couldn't read",
  ambiguous_date: 'Date that could be read two ways',
  future_date: 'Date in the future',
  too_many_values: 'More than 51 emails or phone numbers',
  text_too_long: 'Long text that we shortened',
  unused_column: 'Columns left out',
  unused_property: 'Details left out',
  too_many_tags: 'Tag past the limit',
}

/** These issues list the names of columns or properties, and concern no single contact. */
export function isUnusedField({ code }: ImportIssue): boolean {
  return code === 'unused_column' || code === 'unused_property'
}

function formatExamples(issue: ImportIssue, hasRowNumbers: boolean): string {
  const { examples } = issue
  if (isUnusedField(issue))
    return joinPresent(
      examples.map(({ value }) => value),
      ', ',
    )
  return examples
    .map(({ rowNumber, value }) =>
      joinPresent([hasRowNumbers && rowNumber ? `Row ${rowNumber}` : null, value], ': '),
    )
    .filter(Boolean)
    .join('\n')
}

type ImportIssueListProps = { label: string; issues: ImportIssue[]; hasRowNumbers: boolean }

export function ImportIssueList({ label, issues, hasRowNumbers }: ImportIssueListProps) {
  if (issues.length === 0) return null
  return (
    <Section label={label}>
      <RowGroup>
        {issues.map((issue) => (
          <ListRow
            key={issue.code}
            title={ISSUE_LABELS[issue.code]}
            subtitle={formatExamples(issue, hasRowNumbers)}
            trailing={formatNumber(issue.count)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
