import { evaluateForm } from './evaluateForm';

const FIELDS = [
  { key: 'depth', type: 'number' },
  { key: 'limit', type: 'number' },
  { key: 'blank', type: 'number' },
  { key: 'signs', type: 'choice', isMultiple: true },
  {
    key: 'layers',
    type: 'table',
    columns: [{ key: 'texture', type: 'choice' }],
  },
];
const VALUES = {
  depth: 0,
  limit: 12,
  signs: ['tracks'],
  layers: [
    { id: '1', texture: 'sandy' },
    { id: '2', texture: 'muck' },
  ],
};
const IS_TRUE = { field: 'depth', equals: 0 };
const IS_FALSE = { field: 'depth', equals: 1 };

test.each([
  [IS_TRUE, true],
  [{ field: 'depth', in: [1, 2] }, false],
  [{ field: 'signs', contains: 'tracks' }, true],
  [{ field: 'depth', isEmpty: true }, false],
  [{ field: 'depth', lessThan: { field: 'limit' } }, true],
  [{ field: 'blank', lessThan: 5 }, false],
  [{ field: 'layers', anyRow: { field: 'texture', equals: 'muck' } }, true],
  [{ field: '$project.state', equals: 'CA' }, true],
  [{ all: [IS_TRUE, IS_FALSE] }, false],
  [{ any: [IS_TRUE, IS_FALSE] }, true],
  [{ not: IS_FALSE }, true],
])('evaluates %j as %s', (visibleWhen, expected) => {
  const template = {
    fields: [{ key: 'target', type: 'text', visibleWhen }, ...FIELDS],
  };

  const { values } = evaluateForm(template, VALUES, {
    project: { state: 'CA' },
  });

  expect(values.$hidden === undefined).toBe(expected);
});
