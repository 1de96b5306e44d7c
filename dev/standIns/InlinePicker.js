import moment from 'moment';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};
const INPUT_STYLE = {
  padding: 14,
  border: '1px solid #7D8B84',
  borderRadius: 10,
  font: '16px Inter-Regular',
};

export const InlinePicker = ({ mode, value, colorMode, onChange }) => {
  const { type, format } = INPUTS[mode];
  return (
    <input
      aria-label="Picker value"
      type={type}
      defaultValue={moment(value).format(format)}
      style={{ ...INPUT_STYLE, colorScheme: colorMode }}
      onChange={({ target }) =>
        target.value && onChange(moment(target.value, format).toDate())
      }
    />
  );
};
