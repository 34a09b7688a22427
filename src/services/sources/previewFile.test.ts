import { detectFileOrigin } from './previewFile'

it.each([
  ['Connections (1).csv', 'linkedin'],
  ['Basic_LinkedInDataExport_01-10-2027.zip', 'linkedin'],
  ['All contacts.VCF', 'vcard'],
  ['hubspot-export.csv', 'crm'],
])('detects the origin of %s', (fileName, expectedOrigin) => {
  expect(detectFileOrigin(fileName)).toBe(expectedOrigin)
})
