export const FIELD_TYPES = {
  text: { label: 'Text', icon: 'format-text' },
  number: { label: 'Number', icon: 'numeric' },
  choice: { label: 'Choice', icon: 'form-dropdown' },
  yesNo: { label: 'Yes or no', icon: 'toggle-switch-outline' },
  date: { label: 'Date', icon: 'calendar-outline' },
  time: { label: 'Time', icon: 'clock-outline' },
  dateTime: { label: 'Date and time', icon: 'calendar-clock-outline' },
  point: { label: 'GNSS point', icon: 'crosshairs-gps' },
  geometry: { label: 'Line or boundary', icon: 'vector-polygon' },
  photo: { label: 'Photos', icon: 'camera-outline' },
  drawing: { label: 'Sketch or signature', icon: 'draw' },
  species: { label: 'Species', icon: 'sprout-outline', hasRows: true },
  munsell: { label: 'Munsell color', icon: 'palette-outline' },
  table: { label: 'Repeating table', icon: 'table', hasRows: true },
  checklist: { label: 'Checklist', icon: 'format-list-checks', hasRows: true },
  surveyLink: { label: 'Link to a survey', icon: 'link-variant' },
  computed: { label: 'Calculation', icon: 'calculator-variant-outline' },
};

export const hasRows = field => FIELD_TYPES[field.type]?.hasRows === true;

/** The moment formats in which each temporal type is stored and displayed. */
export const TEMPORAL_FORMATS = {
  date: { stored: 'YYYY-MM-DD', displayed: 'MMM D, YYYY' },
  time: { stored: 'HH:mm', displayed: 'h:mm A' },
  dateTime: {
    stored: 'YYYY-MM-DDTHH:mm:ssZ',
    displayed: 'MMM D, YYYY, h:mm A',
  },
};
