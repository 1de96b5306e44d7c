import { FORMULAS } from '../Formula/formulas';
import { listBindingOptions } from './bindingOptions';
import { bindSurveyInputs, createBinding } from './formulaFields';

test('matches a choice field’s options to a formula’s by label', () => {
  const input = FORMULAS.siteArea.inputs.find(({ key }) => key === 'shape');
  const options = [
    { value: 'option_1', label: 'ellipse ' },
    { value: 'option_2', label: 'Irregular' },
  ];

  expect(createBinding(input, { reference: 'outline', options })).toEqual({
    field: 'outline',
    map: { option_1: 'ellipse' },
  });
});

test('a custom weekly turbidity average reads the project’s other surveys', () => {
  const samples = {
    rows: 'readings',
    columns: { date: 'day', ntu: 'reading' },
  };

  expect(
    bindSurveyInputs(FORMULAS.weeklyTurbidityAverage, { samples }).surveys,
  ).toEqual({ rows: '$surveys', columns: { samples } });
});

test('offers each value of a choice input as a binding', () => {
  const input = FORMULAS.siteArea.inputs.find(({ key }) => key === 'shape');

  const { options } = listBindingOptions({ input, scope: { fields: [] } });

  expect(options.flatMap(option => option.binding ?? [])).toEqual([
    { value: 'ellipse' },
    { value: 'rectangle' },
  ]);
});
