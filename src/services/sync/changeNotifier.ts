import type { TableName } from '@/services/database/createDatabase'

import type { SyncContext } from './context'

const NOTIFICATION_INTERVAL_MS = 2000

export type ChangeNotifier = {
  add: (tableNames: Iterable<TableName>) => void
  /** Notifies of the added tables, unless the last notification was within the interval. */
  notifyIfDue: () => void
  notify: () => void
}

/** Screens reload their queries on each notification, so a long push or pull spaces them out. */
export function createChangeNotifier({ database, clock }: SyncContext): ChangeNotifier {
  const changedNames = new Set<TableName>()
  let nextNotificationTime = 0

  function notify(): void {
    database.notifyChanged(changedNames)
    changedNames.clear()
    nextNotificationTime = clock.now().getTime() + NOTIFICATION_INTERVAL_MS
  }

  return {
    add(tableNames) {
      for (const name of tableNames) changedNames.add(name)
    },
    notifyIfDue() {
      if (clock.now().getTime() >= nextNotificationTime) notify()
    },
    notify,
  }
}
