import { CULVERT_TEMPLATE } from '../../../test/sampleTemplate';
import { evaluateForm } from './evaluateForm';

const VALID_VALUES = { road: 'Twin Cities Road', condition: 'Good' };

const buildSumField = (key, values) => ({
  key,
  type: 'computed',
  formula: 'columnAggregate',
  inputs: { values, operation: { value: 'sum' } },
});

test('keeps a hidden value and lists its key', () => {
  const { values } = evaluateForm(CULVERT_TEMPLATE, {
    isFlowing: false,
    depth: 4,
  });

  expect(values).toMatchObject({ depth: 4, $hidden: ['depth'] });
});

test('does not validate a hidden field', () => {
  const { issues } = evaluateForm(CULVERT_TEMPLATE, {
    ...VALID_VALUES,
    isFlowing: false,
    depth: -1,
  });

  expect(issues).toEqual([]);
});

test('hides the fields of a hidden section', () => {
  const template = {
    sections: [
      { key: 'storm', visibleWhen: { field: 'hasRained', equals: true } },
    ],
    fields: [
      { key: 'hasRained', type: 'yesNo' },
      { key: 'rainfall', type: 'number', section: 'storm' },
    ],
  };

  expect(evaluateForm(template, {}).values.$hidden).toEqual(['rainfall']);
});

test('omits a hidden value from a formula', () => {
  const template = {
    fields: [
      { key: 'shown', type: 'number' },
      { key: 'hidden', type: 'number', visibleWhen: { any: [] } },
      buildSumField('total', ['shown', 'hidden']),
    ],
  };

  expect(evaluateForm(template, { shown: 1, hidden: 10 }).values.total).toEqual(
    { value: 1 },
  );
});

test('calculates a formula that reads a later formula in each row', () => {
  const columns = [
    buildSumField('subtotal', ['count', 'offset']),
    { key: 'count', type: 'number' },
  ];
  const template = {
    fields: [
      buildSumField('total', 'rows.subtotal.value'),
      { key: 'rows', type: 'table', columns },
      { key: 'offset', type: 'number' },
    ],
  };

  const { values } = evaluateForm(template, {
    offset: 10,
    rows: [
      { id: '1', count: 1 },
      { id: '2', count: 2 },
    ],
  });

  expect(values).toMatchObject({
    total: { value: 23 },
    rows: [{ subtotal: { value: 11 } }, { subtotal: { value: 12 } }],
  });
});

test('terminates on a formula cycle', () => {
  const template = {
    fields: [
      buildSumField('first', ['second.value']),
      buildSumField('second', ['first.value']),
    ],
  };

  expect(evaluateForm(template, {}).values.first).toEqual({ value: 0 });
});

test('applies an override and keeps the calculated result', () => {
  const { values } = evaluateForm(CULVERT_TEMPLATE, {
    barrels: [{ id: '1', span: 2 }],
    totalSpanOverride: { outputs: { value: 3 }, remark: 'Skewed' },
  });

  expect(values.totalSpan).toEqual({ value: 3, calculated: { value: 2 } });
});

test('keeps the stored result of a locked survey', () => {
  const storedValues = {
    barrels: [{ id: '1', span: 2 }],
    totalSpan: { value: 9 },
  };

  expect(
    evaluateForm(CULVERT_TEMPLATE, storedValues, { isLocked: true }).values,
  ).toBe(storedValues);
});

test.each([
  { type: 'hologram' },
  { type: 'computed', formula: 'futureFormula' },
])('keeps the value of the unknown field %j', field => {
  const storedValues = { future: { depth: 3 } };

  expect(
    evaluateForm({ fields: [{ key: 'future', ...field }] }, storedValues)
      .values,
  ).toBe(storedValues);
});

test('addresses an error inside a row by the row id', () => {
  const { issues } = evaluateForm(CULVERT_TEMPLATE, {
    ...VALID_VALUES,
    barrels: [{ id: 'row-1' }],
  });

  expect(issues).toMatchObject([
    { path: ['barrels', 'row-1', 'span'], message: 'Span is required' },
  ]);
});

test('reports a rule without a severity as a warning', () => {
  const { issues } = evaluateForm(CULVERT_TEMPLATE, {
    ...VALID_VALUES,
    isFlowing: true,
    depth: 72,
  });

  expect(issues).toMatchObject([
    { severity: 'warning', message: 'That is deeper than most culverts' },
  ]);
});
