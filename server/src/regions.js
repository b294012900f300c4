/** The three map regions, each a list of municipalities by ISO 3166-2 code. */
export const REGIONS = [
  {
    id: 'coast',
    name: 'Coast',
    municipalityCodes: ['ME-02', 'ME-05', 'ME-08', 'ME-10', 'ME-19', 'ME-20'],
  },
  {
    id: 'central',
    name: 'Central',
    municipalityCodes: ['ME-06', 'ME-07', 'ME-12', 'ME-16', 'ME-24', 'ME-25'],
  },
  {
    id: 'north',
    name: 'North',
    // prettier-ignore
    municipalityCodes: [
      'ME-01', 'ME-03', 'ME-04', 'ME-09', 'ME-11', 'ME-13', 'ME-14',
      'ME-15', 'ME-17', 'ME-18', 'ME-21', 'ME-22', 'ME-23',
    ],
  },
];

export function getRegionId(municipalityCode) {
  return REGIONS.find(region =>
    region.municipalityCodes.includes(municipalityCode),
  )?.id;
}
