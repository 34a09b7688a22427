import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/shared/buttons/Touchable'
import { AppText } from '@/components/shared/content/AppText'
import { radii, spacing } from '@/constants/theme'
import { useTimeContext } from '@/hooks/meetings/useMeetings'
import { useTheme } from '@/hooks/shared/useTheme'
import { useSheetSelection } from '@/hooks/week/useSheetSelection'
import { type AgendaEntry, omitEndedMeetings } from '@/services/week/weekAhead'
import { PREVIEW_ROW_COUNT, type WeekDetails } from '@/services/week/weekSummary'
import { formatCount, formatNumber } from '@/utils/text'

import { AgendaRow } from './AgendaRow'
import { ListSheet } from './ListSheet'
import { CARD_INSET, CardMessage, WeekCard } from './WeekCard'

type AgendaKind = AgendaEntry['kind']

const KINDS: { kind: AgendaKind; noun: string; title: string }[] = [
  { kind: 'meeting', noun: 'meeting', title: 'Meetings' },
  { kind: 'birthday', noun: 'birthday', title: 'Birthdays' },
  { kind: 'followUp', noun: 'follow-up', title: 'Follow-ups' },
]

/** The counts take the height of one row. */
const ROW_COUNT = PREVIEW_ROW_COUNT - 1

const getEntryKey = ({ kind, id }: AgendaEntry) => `${kind} ${id}`

export function WeekAheadCard({ agenda, context }: Pick<WeekDetails, 'agenda' | 'context'>) {
  const { colors } = useTheme()
  const sheet = useSheetSelection<AgendaKind | 'all'>()
  const entries = omitEndedMeetings(agenda, useTimeContext().now)
  const filterEntries = (kind: AgendaKind | 'all') =>
    entries.filter((entry) => kind === 'all' || entry.kind === kind)

  return (
    <WeekCard
      label="The week ahead"
      onSeeAll={entries.length > ROW_COUNT ? () => sheet.open('all') : undefined}
    >
      {entries.length === 0 ? (
        <CardMessage
          title="A clear week"
          message="Meetings, birthdays and follow-ups of the next 7 days show here."
        />
      ) : (
        <View style={styles.counts}>
          {KINDS.map(({ kind, noun }) => {
            const count = filterEntries(kind).length
            return (
              <Touchable
                key={kind}
                aria-label={`${formatCount(count, noun)} ahead`}
                onPress={() => sheet.open(kind)}
                style={[styles.count, { backgroundColor: colors.surfaceMuted }]}
              >
                <AppText variant="heading">{formatNumber(count)}</AppText>
                <AppText variant="caption">{count === 1 ? noun : `${noun}s`}</AppText>
              </Touchable>
            )
          })}
        </View>
      )}
      {entries.slice(0, ROW_COUNT).map((entry) => (
        <AgendaRow key={getEntryKey(entry)} entry={entry} context={context} />
      ))}
      {sheet.selection && (
        <ListSheet
          {...sheet.control}
          title={KINDS.find(({ kind }) => kind === sheet.selection)?.title ?? 'The week ahead'}
          subtitle="The next 7 days"
          items={filterEntries(sheet.selection)}
          getKey={getEntryKey}
          renderItem={(entry) => <AgendaRow entry={entry} context={context} />}
          emptyMessage="None in the next 7 days."
        />
      )}
    </WeekCard>
  )
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: CARD_INSET,
    paddingBottom: spacing.xs,
  },
  count: { flexGrow: 1, padding: spacing.sm, borderRadius: radii.control },
})
