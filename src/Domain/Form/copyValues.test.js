import { CULVERT_TEMPLATE } from '../../../test/sampleTemplate';
import { carryForward, copyAnswers, reidentifyAttachments } from './copyValues';

const { fields: FIELDS } = CULVERT_TEMPLATE;

test('a duplicate omits photos and points at any depth', () => {
  const fields = [
    { key: 'location', type: 'point' },
    {
      key: 'rows',
      type: 'table',
      columns: [
        { key: 'note', type: 'text' },
        { key: 'photos', type: 'photo' },
      ],
    },
  ];

  const copy = copyAnswers(fields, {
    location: 'point-1',
    rows: [{ id: '1', note: 'Rust', photos: ['photo-1'] }],
  });

  expect(copy).toEqual({ rows: [{ id: '1', note: 'Rust' }] });
});

test('a follow-up keeps standing rows without their findings', () => {
  const values = {
    road: 'Elm',
    condition: 'Poor',
    barrels: [{ id: '1', material: 'other', materialOther: 'Wood', span: 4 }],
  };

  expect(carryForward(FIELDS, FIELDS, values)).toEqual({
    road: 'Elm',
    barrels: [{ id: '1', material: 'other', materialOther: 'Wood' }],
  });
});

test('a follow-up omits a field whose type changed between versions', () => {
  expect(
    carryForward(FIELDS, [{ key: 'road', type: 'number' }], { road: 99 }),
  ).toEqual({});
});

test('a copied point gets a new id, which the copied values list', () => {
  const { values, attachments } = reidentifyAttachments(
    { location: 'point-1' },
    [{ id: 'point-1' }, { id: 'point-2' }],
  );

  expect(attachments.map(attachment => attachment.id)).toEqual([
    values.location,
  ]);
  expect(values.location).not.toBe('point-1');
});
