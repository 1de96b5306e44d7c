export const DISCIPLINES = {
  wetland: { label: 'Wetland delineation', icon: 'waves' },
  stream: { label: 'Streams and high water mark', icon: 'waves-arrow-up' },
  cram: { label: 'Wetland condition (CRAM)', icon: 'grass' },
  cultural: { label: 'Cultural resources', icon: 'shovel' },
  stormwater: { label: 'Stormwater', icon: 'weather-pouring' },
  construction: {
    label: 'Construction compliance',
    icon: 'account-hard-hat-outline',
  },
  paleontology: { label: 'Paleontology', icon: 'bone' },
  species: { label: 'Endangered species', icon: 'paw-outline' },
  mitigation: { label: 'Mitigation and restoration', icon: 'sprout-outline' },
  siteAssessment: { label: 'Site assessment', icon: 'home-search-outline' },
  general: { label: 'General', icon: 'clipboard-text-outline' },
};

export const DISCIPLINE_OPTIONS = Object.entries(DISCIPLINES).map(
  ([value, { label }]) => ({ value, label }),
);

/** Returns { label, icon }. A discipline from a newer server is shown as general. */
export const getDiscipline = discipline =>
  DISCIPLINES[discipline] ?? DISCIPLINES.general;
