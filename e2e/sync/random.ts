import { createHash } from 'node:crypto'

export type Random = {
  /** Returns an integer from 0 to `limit` - 1. */
  nextInteger: (limit: number) => number
  hasChance: (percentage: number) => boolean
  pickItem: <Item>(items: readonly Item[]) => Item | undefined
  createUuid: () => string
}

export function createRandom(seed: string): Random {
  let counter = 0
  const nextBytes = (): Buffer => createHash('sha256').update(`${seed}:${counter++}`).digest()
  const nextInteger = (limit: number): number => nextBytes().readUInt32BE() % limit
  return {
    nextInteger,
    hasChance: (percentage) => nextInteger(100) < percentage,
    pickItem: (items) => items[nextInteger(Math.max(items.length, 1))],
    createUuid: () =>
      nextBytes()
        .toString('hex', 0, 16)
        .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  }
}
