export const TAG_COLORS = [
  { name: 'Blue', hex: '#3F668C' },
  { name: 'Green', hex: '#0A7355' },
  { name: 'Gold', hex: '#B8860B' },
  { name: 'Orange', hex: '#D9541E' },
  { name: 'Pink', hex: '#B3204F' },
  { name: 'Purple', hex: '#6A45B8' },
  { name: 'Teal', hex: '#12869B' },
  { name: 'Grey', hex: '#5A6963' },
] as const
