import { useState } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../Control/AppText';
import { Button } from '../../../Control/Button';
import { FieldFrame } from '../../../Control/FieldFrame';
import { Notice } from '../../../Control/Notice';
import { OptionButtons } from '../../../Control/OptionButtons';
import { TextField } from '../../../Control/TextField';
import {
  AXES,
  parseCoordinate,
  splitCoordinatePair,
} from '../../../Domain/Position/coordinates';
import { DEVICE_DATUM } from '../../../Domain/Position/fixes';
import { checkDistanceFromState } from '../../../Domain/Position/plausibility';
import { useFormSelector } from '../../../Hooks/useOpenForm';
import { selectSettings } from '../../../Redux/settingsSlice';

// Both have digits, a minus sign and a space in view, with hemisphere letters within reach.
const KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

/** Returns the form's { lat, lon, datum }. A measured point is replaced, never edited. */
export const createDraft = point =>
  point?.source === 'manual'
    ? { lat: String(point.lat), lon: String(point.lon), datum: point.datum }
    : { lat: '', lon: '', datum: DEVICE_DATUM };

const listDatumOptions = (...datums) => {
  const otherDatum = [...datums, 'NAD83(2011)'].find(
    datum => datum !== DEVICE_DATUM,
  );
  return [DEVICE_DATUM, otherDatum].map(value => ({ value, label: value }));
};

/** The parent holds draft, so that closing the sheet by accident loses no typing. */
export const CoordinateForm = ({ draft, onChangeDraft, onSave }) => {
  const projectState = useFormSelector(form => form.context.project.state);
  const { gnssDatum } = useSelector(selectSettings);
  const [errors, setErrors] = useState({});
  const [warning, setWarning] = useState(null);

  const changeText = (axis, text) => {
    const isPaste = Math.abs(text.length - draft[axis].length) > 1;
    const pair = isPaste ? splitCoordinatePair(text) : null;
    onChangeDraft({ ...draft, [axis]: text, ...pair });
    setErrors(pair ? {} : { ...errors, [axis]: null });
    setWarning(null);
  };

  const savePoint = () => {
    const lat = parseCoordinate(draft.lat, 'lat');
    const lon = parseCoordinate(draft.lon, 'lon');
    setErrors({ lat: lat.error, lon: lon.error });
    if (lat.error || lon.error) {
      return;
    }
    const position = { lat: lat.value, lon: lon.value };
    const distanceWarning = checkDistanceFromState(position, projectState);
    if (distanceWarning && !warning) {
      setWarning(distanceWarning);
      return;
    }
    onSave({
      ...position,
      source: 'manual',
      datum: draft.datum,
      accuracyM: null,
      altitudeM: null,
      timestamp: Date.now(),
    });
  };

  return (
    <>
      <AppText variant="secondary" color="secondaryText">
        Decimal degrees, or degrees, minutes and seconds such as 121 24 00 W.
      </AppText>
      {Object.entries(AXES).map(([axis, { label }]) => (
        <TextField
          key={axis}
          label={label}
          value={draft[axis]}
          error={errors[axis]}
          keyboardType={KEYBOARD_TYPE}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={text => changeText(axis, text)}
        />
      ))}
      <FieldFrame label="Datum">
        <OptionButtons
          label="Datum"
          options={listDatumOptions(draft.datum, gnssDatum)}
          value={draft.datum}
          onChange={datum => onChangeDraft({ ...draft, datum })}
        />
      </FieldFrame>
      {warning && <Notice tone="warning" message={warning.message} />}
      {Boolean(warning?.suggestedLon) && (
        <Button
          label={`Change longitude to ${warning.suggestedLon}`}
          onPress={() => changeText('lon', String(warning.suggestedLon))}
        />
      )}
      <Button
        variant={warning ? 'tonal' : 'primary'}
        label={warning ? 'Save anyway' : 'Save point'}
        onPress={savePoint}
      />
    </>
  );
};
