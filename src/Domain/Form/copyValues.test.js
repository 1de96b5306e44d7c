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

test('a duplicate omits the date of the visit and keeps other dates', () => {
  const fields = [
    { key: 'samplingDate', type: 'date', default: { from: 'now' } },
    { key: 'permitDate', type: 'date' },
  ];
  const values = { samplingDate: '2026-04-14', permitDate: '2025-11-03' };

  expect(copyAnswers(fields, values)).toEqual({ permitDate: '2025-11-03' });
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

describe('a species field with columns', () => {
  const fields = [
    {
      key: 'plants',
      type: 'species',
      isCarriedForward: true,
      columns: [
        { key: 'tag', type: 'text', isCarriedForward: true },
        { key: 'vigor', type: 'text' },
        { key: 'photos', type: 'photo' },
      ],
    },
  ];
  const entry = { id: '1', scientificName: 'Salix exigua', tag: 'T-4' };
  const values = { plants: [{ ...entry, vigor: 'Poor', photos: ['photo-1'] }] };

  test('is duplicated without its photos', () => {
    expect(copyAnswers(fields, values).plants).toEqual([
      { ...entry, vigor: 'Poor' },
    ]);
  });

  test('is carried forward with only its marked columns', () => {
    expect(carryForward(fields, fields, values).plants).toEqual([entry]);
  });
});
