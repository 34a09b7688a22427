import { buildWeekContext, createWeekDatabase } from '@test/setUpWeek'
import { sql } from 'drizzle-orm'

import { createDatabase } from '@/services/database/createDatabase'

import { buildWeekDetailsQuery, buildWeekSummaryQuery } from './weekSummary'

it('never scans all contacts or all touches', async () => {
  const database = await createWeekDatabase({})
  const planSteps: string[] = []
  const explainingDatabase = createDatabase({
    async query(statement) {
      const rows = await database.values<string[]>(sql.raw(`EXPLAIN QUERY PLAN ${statement}`))
      planSteps.push(...rows.map((row) => String(row.at(-1))))
      return []
    },
    execute: async () => undefined,
    close: async () => undefined,
  })

  await buildWeekSummaryQuery(buildWeekContext()).read(explainingDatabase)
  await buildWeekDetailsQuery(buildWeekContext()).read(explainingDatabase)

  const scans = new Set(planSteps.filter((step) => /^SCAN (contacts|touches)/.test(step)))
  expect([...scans]).toEqual([
    'SCAN contacts USING INDEX archivedContacts',
    'SCAN contacts USING COVERING INDEX scheduledKeyPeople',
    // Stops at the first contact.
    expect.stringMatching(/^SCAN contacts USING COVERING INDEX/),
    'SCAN contacts USING INDEX scheduledKeyPeople',
    // Stops at the limit of the recent activity.
    'SCAN touches USING COVERING INDEX touchesByTime',
  ])
})
