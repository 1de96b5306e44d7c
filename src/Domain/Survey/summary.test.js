import { summarizeSurvey } from './summary';

const summarizeResult = (output, value) =>
  summarizeSurvey(
    {
      properties: { summaryField: 'result' },
      fields: [
        {
          key: 'result',
          type: 'computed',
          outputs: [{ key: 'value', ...output }],
        },
      ],
    },
    { result: { value } },
  );

test.each([
  [
    { label: 'Repair due', type: 'date' },
    '2026-05-01',
    'Repair due: May 1, 2026',
  ],
  [{ label: 'Survival', type: 'number', unit: '%' }, 0, 'Survival: 0%'],
  [{ label: 'Survival', type: 'number' }, null, ''],
  [{ label: 'Result', type: 'text' }, 'Positive', 'Positive'],
])(
  'summarizes the output %j with value %j as "%s"',
  (output, value, expected) => {
    expect(summarizeResult(output, value)).toBe(expected);
  },
);

test('includes the identifier that the crew gave the survey', () => {
  const template = {
    properties: { summaryField: 'condition' },
    fields: [
      { key: 'name', type: 'text', isIdentifier: true },
      { key: 'condition', type: 'text' },
    ],
  };

  expect(summarizeSurvey(template, { name: 'W-1', condition: 'Poor' })).toBe(
    'W-1 · Poor',
  );
});
