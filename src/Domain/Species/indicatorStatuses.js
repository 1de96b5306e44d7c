/** The ratings of the National Wetland Plant List, wettest first. */
export const LISTED_STATUSES = ['OBL', 'FACW', 'FAC', 'FACU', 'UPL'];

/** weight is the prevalence index multiplier. A status without one is unrated. */
export const INDICATOR_STATUSES = {
  OBL: { weight: 1, description: 'Almost always in wetlands' },
  FACW: { weight: 2, description: 'Usually in wetlands' },
  FAC: { weight: 3, description: 'In both wetlands and uplands' },
  FACU: { weight: 4, description: 'Usually in uplands' },
  UPL: { weight: 5, description: 'Almost never in wetlands' },
  NL: { weight: 5, description: 'Not listed in this region, counted as UPL' },
  NI: { description: 'No indicator, left out of the tests' },
  UNKNOWN: { description: 'Not identified' },
};

export const getStatusWeight = status => INDICATOR_STATUSES[status].weight;

export const isWetStatus = status => getStatusWeight(status) <= 2;

export const isHydrophyticStatus = status => getStatusWeight(status) <= 3;

export const isDryStatus = status => getStatusWeight(status) >= 4;
