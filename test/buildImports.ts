import type { ColumnPreview, ImportPreview, ImportSummary } from '@/types/generated'

import { HttpResponse } from './fakes/fakeHttp'
import type { FakeServer } from './fakes/fakeServer'

export function buildImportSummary(overrides: Partial<ImportSummary> = {}): ImportSummary {
  return {
    id: 'import-1',
    kind: 'network',
    label: null,
    startedAt: '2027-01-12T09:00:00.000Z',
    status: 'done',
    error: null,
    processedCount: 2,
    totalCount: 2,
    createdCount: 2,
    isAccount: false,
    mergedCount: 0,
    skippedRowCount: 0,
    overLimitContactCount: 0,
    deferredContactCount: 0,
    isCadenceDeferred: false,
    duplicatePairCount: 0,
    meetingCount: 0,
    touchCount: 0,
    issues: [],
    isOlderExport: false,
    restorableContactCount: 0,
    undoStatus: 'unavailable',
    undoableUntil: null,
    removedContactCount: 0,
    keptContactCount: 0,
    restoredContactCount: 0,
    ...overrides,
  }
}

export function buildColumnPreview(overrides: Partial<ColumnPreview> = {}): ColumnPreview {
  return {
    index: 0,
    header: 'Name',
    sampleValues: ['Maya Chen', 'Omar Haddad'],
    field: 'name',
    isDateOrderAmbiguous: false,
    ...overrides,
  }
}

export function buildImportPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    headerRowIndex: 0,
    dataRowCount: 2,
    columns: [buildColumnPreview()],
    accentedNames: [],
    encoding: null,
    sheetName: null,
    sheetNames: [],
    ...overrides,
  }
}

/** Accepts every import and reports it with the given summary. */
export function serveImport(server: FakeServer, overrides: Partial<ImportSummary> = {}): void {
  server.on('POST /imports/{kind}', () => new HttpResponse(202, { id: 'import-1' }))
  server.on('POST /imports/{kind}/file', () => new HttpResponse(202, { id: 'import-1' }))
  server.on('GET /imports/{id}', () => buildImportSummary(overrides))
}
