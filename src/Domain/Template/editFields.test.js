import {
  buildDraft,
  buildField,
  buildTotalField,
  findDraftId,
} from '../../../test/templateDrafts';
import { toDefinition } from './drafts';
import {
  addField,
  applyPendingKeys,
  createField,
  deleteField,
  duplicateField,
  moveField,
  moveFieldToSection,
  setFieldKey,
  setFieldLabel,
  setFieldType,
} from './editFields';
import { parseOptionList } from './editOptions';
import { deleteSection, moveSection } from './editSections';

const listKeys = draft => draft.fields.map(field => field.key);

const addLabeledField = (draft, label) => {
  const field = createField('number');
  return setFieldLabel(addField(draft, 'general', field), field.draftId, label);
};

describe('keys', () => {
  const draft = buildDraft(
    [
      buildField('span', 'number', {
        rules: [{ when: { field: 'span', greaterThan: 9 }, message: 'Wide' }],
      }),
      buildField('barrels', 'table', {
        columns: [buildField('span', 'number')],
        visibleWhen: { not: { field: 'span', equals: 0 } },
      }),
      buildTotalField('total', 'barrels.span'),
    ],
    { properties: { summaryField: 'span' } },
  );
  const spanId = findDraftId(draft, 'span');

  test.each([
    ['Water depth (cm)', 'waterDepthCm'],
    ['Span', 'span2'],
    ['2nd reading', 'field2ndReading'],
    ['Constructor', 'constructor2'],
    ['水深', 'field'],
  ])('a new field labeled "%s" gets the key %s', (label, expected) => {
    expect(addLabeledField(draft, label).fields.at(-1).key).toBe(expected);
  });

  test('a saved field keeps its key when its label changes', () => {
    expect(setFieldLabel(draft, spanId, 'Width').fields[0].key).toBe('span');
  });

  test('a new field does not take over the references to a deleted one', () => {
    const edited = addLabeledField(
      deleteField(draft, findDraftId(draft, 'barrels')),
      'Barrels',
    );

    expect(listKeys(edited)).toEqual(['span', 'total', 'barrels2']);
  });

  test('a new key reaches the references to that field and no others', () => {
    expect(setFieldKey(draft, spanId, 'width')).toMatchObject({
      properties: { summaryField: 'width' },
      fields: [
        { key: 'width', rules: [{ when: { field: 'width' } }] },
        {
          columns: [{ key: 'span' }],
          visibleWhen: { not: { field: 'width' } },
        },
        { inputs: { values: 'barrels.span' } },
      ],
    });
  });

  test('a column’s new key reaches the formula that reads it', () => {
    const edited = setFieldKey(
      draft,
      draft.fields[1].columns[0].draftId,
      'rise',
    );

    expect(edited.fields[2].inputs.values).toBe('barrels.rise');
  });

  test('a duplicate key takes effect once the other field is deleted', () => {
    const edited = deleteField(
      setFieldKey(draft, spanId, 'total'),
      findDraftId(draft, 'total'),
    );

    expect(listKeys(applyPendingKeys(edited))).toEqual(['total', 'barrels']);
  });

  test('a copy of a field checks its own answer', () => {
    expect(duplicateField(draft, spanId, 'copy').fields[1]).toMatchObject({
      key: 'spanCopy',
      rules: [{ when: { field: 'spanCopy' } }],
    });
  });
});

describe('order', () => {
  const draft = buildDraft(
    [
      ['road', 'site'],
      ['mile', 'site'],
      ['scour', 'findings'],
    ].map(([key, section]) => buildField(key, 'text', { section })),
    {
      sections: [
        { key: 'site', label: 'Site' },
        { key: 'findings', label: 'Findings' },
      ],
      properties: { summaryField: 'road' },
    },
  );
  const roadId = findDraftId(draft, 'road');

  test('moves a field within its section', () => {
    expect(listKeys(moveField(draft, roadId, 1))).toEqual([
      'mile',
      'road',
      'scour',
    ]);
  });

  test('moves a field to the end of another section', () => {
    expect(listKeys(moveFieldToSection(draft, roadId, 'findings'))).toEqual([
      'mile',
      'scour',
      'road',
    ]);
  });

  test('moves a section with its fields', () => {
    expect(listKeys(moveSection(draft, 'findings', 0))).toEqual([
      'scour',
      'road',
      'mile',
    ]);
  });

  test('deletes a section with its fields and the summary that used one', () => {
    const { fields, properties } = toDefinition(deleteSection(draft, 'site'));

    expect({ keys: listKeys({ fields }), properties }).toEqual({
      keys: ['scour'],
      properties: {},
    });
  });
});

test('a change of type drops the settings of the old type', () => {
  const draft = buildDraft([
    buildField('slope', 'number', { required: true, unit: '%', default: 2 }),
  ]);

  expect(
    toDefinition(setFieldType(draft, findDraftId(draft, 'slope'), 'text'))
      .fields,
  ).toEqual([
    {
      key: 'slope',
      label: 'slope',
      type: 'text',
      section: 'general',
      required: true,
    },
  ]);
});

test('reads a pasted list with Windows line ends and blank lines', () => {
  expect(
    parseOptionList(' Good\r\n\r\nFair, cracked \r\n').map(
      ({ label }) => label,
    ),
  ).toEqual(['Good', 'Fair, cracked']);
});
