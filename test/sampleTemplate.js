const RATING_OPTIONS = ['Good', 'Fair', 'Poor'];

/** A template that uses sections, conditions, nested tables, a checklist and a formula. */
export const CULVERT_TEMPLATE = {
  name: 'Culvert inspection',
  properties: {
    namePrefix: 'CI',
    summaryField: 'condition',
    followUpLabel: 'Start next visit',
  },
  sections: [
    { key: 'site', label: 'Site' },
    { key: 'barrels', label: 'Barrels' },
    {
      key: 'findings',
      label: 'Findings',
      help: 'Check each problem that you can see from the bank.',
    },
  ],
  fields: [
    {
      key: 'road',
      label: 'Road',
      type: 'text',
      section: 'site',
      required: true,
      isCarriedForward: true,
    },
    {
      key: 'date',
      label: 'Date',
      type: 'date',
      section: 'site',
      default: { from: 'now' },
    },
    {
      key: 'isFlowing',
      label: 'Water flowing',
      type: 'yesNo',
      section: 'site',
    },
    {
      key: 'depth',
      label: 'Water depth',
      type: 'number',
      section: 'site',
      unit: 'in',
      min: 0,
      required: true,
      visibleWhen: { field: 'isFlowing', equals: true },
      rules: [
        {
          when: { field: 'depth', greaterThan: 60 },
          message: 'That is deeper than most culverts',
        },
      ],
    },
    {
      key: 'previousVisit',
      label: 'Previous visit',
      type: 'surveyLink',
      section: 'site',
    },
    {
      key: 'barrels',
      label: 'Barrels',
      type: 'table',
      section: 'barrels',
      rowLabel: 'Barrel',
      isCarriedForward: true,
      columns: [
        {
          key: 'material',
          label: 'Material',
          type: 'choice',
          options: ['Concrete', 'Steel'],
          allowsOther: true,
          isCarriedForward: true,
        },
        {
          key: 'span',
          label: 'Span',
          type: 'number',
          unit: 'ft',
          min: 0,
          required: true,
        },
        {
          key: 'defects',
          label: 'Defects',
          type: 'table',
          rowLabel: 'Defect',
          columns: [
            { key: 'note', label: 'Note', type: 'text', isMultiline: true },
          ],
        },
      ],
    },
    {
      key: 'totalSpan',
      label: 'Total span',
      type: 'computed',
      section: 'barrels',
      formula: 'columnAggregate',
      inputs: { values: 'barrels.span', operation: { value: 'sum' } },
      outputs: [{ key: 'value', label: 'Total span', unit: 'ft' }],
    },
    {
      key: 'condition',
      label: 'Condition',
      type: 'choice',
      section: 'findings',
      appearance: 'buttons',
      options: RATING_OPTIONS,
      required: true,
    },
    {
      key: 'problems',
      label: 'Problems',
      type: 'checklist',
      section: 'findings',
      items: [
        { value: 'scour', label: 'Scour', group: 'Channel' },
        {
          value: 'perched',
          label: 'Perched outlet',
          group: 'Channel',
          parent: 'scour',
        },
        { value: 'debris', label: 'Debris', group: 'Inlet' },
      ],
      columns: [
        { key: 'isUrgent', label: 'Urgent', type: 'yesNo', required: true },
      ],
    },
    {
      key: 'wildlife',
      label: 'Wildlife sign',
      type: 'choice',
      section: 'findings',
      isMultiple: true,
      allowsOther: true,
      options: [
        { value: 'none', label: 'None', isExclusive: true },
        'Tracks',
        'Nests',
      ],
    },
  ],
};
