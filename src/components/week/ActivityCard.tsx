import { keepPreviousData } from '@tanstack/react-query'
import { useState } from 'react'

import { useLocalQuery } from '@/hooks/data/useLocalQuery'
import { type SheetControl, useSheetSelection } from '@/hooks/week/useSheetSelection'
import { type Activity, buildActivityQuery } from '@/services/week/recentActivity'
import { formatPersonCount } from '@/services/week/weekLabels'
import { PREVIEW_ROW_COUNT, type WeekDetails } from '@/services/week/weekSummary'
import type { WeekContext } from '@/types/week'
import { formatLongDate } from '@/utils/time/dates'

import { ActivityRow } from './ActivityRow'
import { ListSheet } from './ListSheet'
import { PersonRow } from './PersonRow'
import { CardMessage, WeekCard } from './WeekCard'

const PAGE_SIZE = 50

const getActivityKey = ({ kind, id }: Activity) => `${kind} ${id}`

type ActivitySheetProps = SheetControl & {
  context: WeekContext
  onOpenGroup: (activity: Activity) => void
}

function ActivitySheet({ context, onOpenGroup, ...control }: ActivitySheetProps) {
  const [limit, setLimit] = useState(PAGE_SIZE)
  const query = useLocalQuery(buildActivityQuery(context, limit), {
    enabled: control.isVisible,
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
  return (
    <ListSheet
      {...control}
      title="Recent activity"
      items={query.data}
      query={query}
      getKey={getActivityKey}
      renderItem={(activity) => (
        <ActivityRow activity={activity} today={context.today} onOpenGroup={onOpenGroup} />
      )}
      onEndReached={() => query.data?.length === limit && setLimit(limit + PAGE_SIZE)}
    />
  )
}

export function ActivityCard({ activity, context }: Pick<WeekDetails, 'activity' | 'context'>) {
  const listSheet = useSheetSelection<'all'>()
  const groupSheet = useSheetSelection<Activity>()
  const group = groupSheet.selection

  return (
    <WeekCard
      label="Recent activity"
      onSeeAll={activity.length > PREVIEW_ROW_COUNT ? () => listSheet.open('all') : undefined}
    >
      {activity.length === 0 && (
        <CardMessage
          title="Nothing yet"
          message="Your touches, notes, finished follow-ups and wins collect here."
        />
      )}
      {activity.slice(0, PREVIEW_ROW_COUNT).map((entry) => (
        <ActivityRow
          key={getActivityKey(entry)}
          activity={entry}
          today={context.today}
          onOpenGroup={groupSheet.open}
        />
      ))}
      {listSheet.selection && (
        <ActivitySheet
          {...listSheet.control}
          isVisible={listSheet.control.isVisible && !groupSheet.control.isVisible}
          context={context}
          onOpenGroup={groupSheet.open}
        />
      )}
      {group && (
        <ListSheet
          {...groupSheet.control}
          title={formatPersonCount(group.people.length)}
          subtitle={formatLongDate(group.date, context.today)}
          items={group.people}
          getKey={({ id }) => id}
          renderItem={(person) => <PersonRow person={person} hasChevron />}
        />
      )}
    </WeekCard>
  )
}
