import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/shared/buttons/Button'
import { AppText } from '@/components/shared/content/AppText'
import { spacing } from '@/constants/theme'
import { useSheetSelection } from '@/hooks/week/useSheetSelection'
import { type AttributedWin, rankWorkSources } from '@/services/week/wonWork'
import type { Person } from '@/types/week'
import { formatTotals } from '@/utils/money'
import { formatCount, joinPresent } from '@/utils/text'

import { ListSheet } from './ListSheet'
import { LogWinButton } from './LogWinButton'
import { CARD_INSET, CardMessage, WeekCard } from './WeekCard'
import { AttributedWinRow } from './AttributedWinRow'
import { WinTotals } from './WinTotals'
import { WorkSourceRow } from './WorkSourceRow'

const SOURCE_COUNT = 3

/** A predicate instead of a list, so that an open sheet follows later edits. */
type WinSelection = { title: string; isIncluded: (win: AttributedWin) => boolean; person?: Person }

type WonWorkCardProps = { wins: AttributedWin[]; today: string; isWide: boolean }

export function WonWorkCard({ wins, today, isWide }: WonWorkCardProps) {
  const navigation = useNavigation()
  const sheet = useSheetSelection<WinSelection>()
  const sources = rankWorkSources(wins).slice(0, SOURCE_COUNT)
  const selectedWins = sheet.selection ? wins.filter(sheet.selection.isIncluded) : []
  const selectedPerson = sheet.selection?.person
  const [latestWin] = wins

  function openTotal(currency: string | null) {
    sheet.open({
      title: currency ? `Wins in ${currency}` : 'Wins with no amount',
      isIncluded: (win) => (win.amount === null ? null : win.currency) === currency,
    })
  }

  function openSource(person: Person) {
    sheet.open({
      title: `Work from ${person.name}`,
      isIncluded: ({ client, referrer }) => client.id === person.id || referrer?.id === person.id,
      person,
    })
  }

  function renderSubheading(text: string) {
    return (
      <AppText variant="control" role="heading" aria-level={3} style={styles.subheading}>
        {text}
      </AppText>
    )
  }

  return (
    <WeekCard label="Work won" period="Last 12 months">
      {latestWin ? (
        <View style={isWide && styles.columns}>
          <View style={isWide && styles.column}>
            <WinTotals wins={wins} onSelect={openTotal} />
            {renderSubheading('Latest win')}
            <AttributedWinRow win={latestWin} today={today} />
          </View>
          <View style={isWide && styles.column}>
            {renderSubheading('Who brings the most work')}
            {sources.map((source) => (
              <WorkSourceRow
                key={source.person.id}
                source={source}
                maxWinCount={sources[0]?.wins.length ?? 1}
                onPress={() => openSource(source.person)}
              />
            ))}
          </View>
        </View>
      ) : (
        <CardMessage
          title="Signed something?"
          message="Log it to see what your work adds up to, and who brings you the most."
        />
      )}
      <LogWinButton />
      {sheet.selection && (
        <ListSheet
          {...sheet.control}
          title={sheet.selection.title}
          subtitle={joinPresent(
            [formatCount(selectedWins.length, 'win'), formatTotals(selectedWins)],
            ' · ',
          )}
          items={selectedWins}
          getKey={({ id }) => id}
          renderItem={(win) => <AttributedWinRow win={win} today={today} />}
          footer={
            selectedPerson && (
              <Button
                label={`Open ${selectedPerson.name}`}
                variant="secondary"
                onPress={() =>
                  navigation.navigate('ContactDetail', { contactId: selectedPerson.id })
                }
              />
            )
          }
        />
      )}
    </WeekCard>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
  subheading: { paddingHorizontal: CARD_INSET, paddingTop: spacing.md },
})
