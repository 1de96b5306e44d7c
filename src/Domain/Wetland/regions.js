/** The Corps' ten regions. number is the value of Project.wetlandRegion, not a form number. */
export const WETLAND_REGIONS = [
  { number: 1, code: 'AGCP', name: 'Atlantic and Gulf Coastal Plain' },
  { number: 2, code: 'AK', name: 'Alaska' },
  { number: 3, code: 'AW', name: 'Arid West' },
  { number: 4, code: 'CB', name: 'Caribbean Islands' },
  { number: 5, code: 'EMP', name: 'Eastern Mountains and Piedmont' },
  { number: 6, code: 'GP', name: 'Great Plains' },
  { number: 7, code: 'HI', name: 'Hawaii and Pacific Islands' },
  { number: 8, code: 'MW', name: 'Midwest' },
  { number: 9, code: 'NCNE', name: 'Northcentral and Northeast' },
  { number: 10, code: 'WMVC', name: 'Western Mountains, Valleys, and Coast' },
];

export const findRegion = regionNumber =>
  WETLAND_REGIONS.find(region => region.number === regionNumber) ?? null;
