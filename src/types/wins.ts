import type { RecordOf } from './records'

export type Win = RecordOf<'wins'>
