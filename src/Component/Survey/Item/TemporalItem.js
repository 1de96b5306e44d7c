import moment from 'moment';
import { useState } from 'react';
import { useDevice } from '../../../Context/DeviceContext';
import { SheetButton } from '../../../Control/ConfirmSheet';
import { PickerBox } from '../../../Control/PickerBox';
import { Sheet } from '../../../Control/Sheet';
import { FIELD_TYPES, TEMPORAL_FORMATS } from '../../../Domain/Form/fieldTypes';
import { formatValue } from '../../../Domain/Form/formatValue';
import { useColorMode } from '../../../Themes/theme';

const PICKER_MODES = { date: 'date', time: 'time', dateTime: 'datetime' };

const PickerSheet = ({ field, initialDate, onConfirm, onClose }) => {
  const { InlinePicker } = useDevice().datePicker;
  const colorMode = useColorMode();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={field.label} onClose={onClose}>
      <InlinePicker
        mode={PICKER_MODES[field.type]}
        value={date}
        colorMode={colorMode}
        onChange={setDate}
      />
      <SheetButton label="Done" onPress={() => onConfirm(date)} />
    </Sheet>
  );
};

/** The input of date, time and dateTime fields. */
export const TemporalItem = ({ field, value, hasError, onChange }) => {
  const { openDialog } = useDevice().datePicker;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const storedFormat = TEMPORAL_FORMATS[field.type].stored;
  const getInitialDate = () =>
    (value ? moment(value, storedFormat) : moment()).toDate();
  const saveDate = date => onChange(moment(date).format(storedFormat));

  const openPicker = async () => {
    if (!openDialog) {
      setIsSheetOpen(true);
      return;
    }
    const date = await openDialog({
      mode: PICKER_MODES[field.type],
      value: getInitialDate(),
    });
    if (date) {
      saveDate(date);
    }
  };

  return (
    <>
      <PickerBox
        label={field.label}
        icon={FIELD_TYPES[field.type].icon}
        text={formatValue(field, value)}
        placeholder={`Choose a ${FIELD_TYPES[field.type].label.toLowerCase()}`}
        hasError={hasError}
        onPress={openPicker}
        onClear={() => onChange(null)}
      />
      {isSheetOpen && (
        <PickerSheet
          field={field}
          initialDate={getInitialDate()}
          onConfirm={saveDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
