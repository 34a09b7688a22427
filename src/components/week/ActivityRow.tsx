import type { LucideIcon } from 'lucide-react-native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import Trophy from 'lucide-react-native/icons/trophy'

import { IconTile } from '@/components/shared/content/IconTile'
import type { ColorName } from '@/constants/theme'
import { TOUCH_CHANNELS } from '@/constants/touchChannels'
import type { Activity } from '@/services/week/recentActivity'
import { formatNames, joinPresent } from '@/utils/text'
import { formatRelativeDate } from '@/utils/time/dates'

import { PersonRow } from './PersonRow'

type ActivityStyle = { label: string; icon: LucideIcon; color: ColorName }

function getActivityStyle(activity: Activity): ActivityStyle {
  switch (activity.kind) {
    case 'touch':
      return TOUCH_CHANNELS[activity.channel]
    case 'note':
      return { label: 'Note', icon: NotebookPen, color: 'accentText' }
    case 'followUp':
      return { label: 'Done', icon: CircleCheck, color: 'success' }
    case 'win':
      return { label: 'Won', icon: Trophy, color: 'success' }
  }
}

type ActivityRowProps = {
  activity: Activity
  today: string
  /** Called instead of opening the contact, for an entry with several people. */
  onOpenGroup: (activity: Activity) => void
}

export function ActivityRow({ activity, today, onOpenGroup }: ActivityRowProps) {
  const { people, date, text } = activity
  const { label, icon, color } = getActivityStyle(activity)
  if (!people[0]) return null
  return (
    <PersonRow
      person={people[0]}
      title={formatNames(people.map(({ name }) => name))}
      subtitle={`${formatRelativeDate(date, today)} · ${joinPresent([label, text], ': ')}`}
      leading={<IconTile icon={icon} color={color} />}
      {...(people.length > 1 && { onPress: () => onOpenGroup(activity) })}
    />
  )
}
