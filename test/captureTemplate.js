/** A form with one field of each type that the phone's sensors or touch screen fill. */
export const CAPTURE_TEMPLATE = {
  name: 'Photo point',
  sections: [
    { key: 'site', label: 'Site' },
    { key: 'drawings', label: 'Drawings' },
  ],
  fields: [
    { key: 'point', label: 'Sample point', type: 'point', section: 'site' },
    { key: 'photos', label: 'Site photos', type: 'photo', section: 'site' },
    {
      key: 'sketch',
      label: 'Site sketch',
      type: 'drawing',
      section: 'drawings',
    },
    {
      key: 'signature',
      label: 'Inspector',
      type: 'drawing',
      section: 'drawings',
      isSignature: true,
      help: 'I certify that this record is true and complete.',
    },
  ],
};
