const TITLES = {
  wetland: 'Aquatic Resources Delineation',
  stream: 'Ordinary High Water Mark Delineation',
  cram: 'CRAM Assessment',
  cultural: 'Cultural Resources Survey',
  stormwater: 'Stormwater Inspection Report',
  construction: 'Compliance Monitoring Report',
  paleontology: 'Paleontological Monitoring Report',
  species: 'Biological Survey Report',
  mitigation: 'Mitigation Monitoring Report',
  siteAssessment: 'Site Reconnaissance Report',
};

export const suggestReportTitle = project =>
  TITLES[project.discipline] ?? 'Field Report';
