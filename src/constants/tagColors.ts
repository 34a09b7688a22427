export const TAG_COLORS = [
  { name: 'Blue', value: '#3F668C' },
  { name: 'Green', value: '#0A7355' },
  { name: 'Gold', value: '#B8860B' },
  { name: 'Orange', value: '#D9541E' },
  { name: 'Pink', value: '#B3204F' },
  { name: 'Purple', value: '#6A45B8' },
  { name: 'Teal', value: '#12869B' },
  { name: 'Grey', value: '#5A6963' },
] as const
