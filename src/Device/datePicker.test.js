import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { openDialog } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DAY = new Date('2026-06-30T00:00:00Z');
const DAY_AND_TIME = new Date('2026-06-30T18:30:00Z');

test('opens the time dialog on the chosen day in datetime mode', async () => {
  DateTimePickerAndroid.open.mockImplementation(
    ({ mode, value, onValueChange }) =>
      onValueChange({}, mode === 'time' && value === DAY ? DAY_AND_TIME : DAY),
  );

  expect(await openDialog({ mode: 'datetime', value: new Date() })).toBe(
    DAY_AND_TIME,
  );
});

test('resolves to null when the dialog is dismissed', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());

  expect(await openDialog({ mode: 'datetime', value: new Date() })).toBeNull();
});
