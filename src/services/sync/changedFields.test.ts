import { buildTag } from '@test/builders'

import { pickChangedFields, updateChangedFields } from './changedFields'

describe('pickChangedFields', () => {
  it('omits equal values', () => {
    expect(pickChangedFields({ a: 1, b: 2 }, { a: 1, b: 3 })).toEqual({ b: 3 })
  })

  it('compares arrays by their items', () => {
    expect(pickChangedFields({ a: ['x'], b: ['x'] }, { a: ['x'], b: [] })).toEqual({ b: [] })
  })

  it('keeps a cleared value and omits an undefined one', () => {
    expect(pickChangedFields({ a: 1, b: 2 }, { a: null, b: undefined })).toStrictEqual({ a: null })
  })
})

describe('updateChangedFields', () => {
  const tag = buildTag({ id: 'tag-1', name: 'Client', color: '#111111' })

  it('updates only the fields that differ', () => {
    expect(updateChangedFields('tags', tag, { name: 'Client', color: '#222222' })).toEqual([
      { action: 'update', collection: 'tags', recordId: 'tag-1', fields: { color: '#222222' } },
    ])
  })

  it('returns no change when no field differs', () => {
    expect(updateChangedFields('tags', tag, { name: 'Client' })).toEqual([])
  })
})
