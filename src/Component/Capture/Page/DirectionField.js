import { useState } from 'react';
import { FieldFrame } from '../../../Control/FieldFrame';
import { NumberBox } from '../../../Control/NumberBox';
import { OptionButtons } from '../../../Control/OptionButtons';
import {
  DIRECTION_OPTIONS,
  findDirection,
  parseBearing,
} from '../../../Domain/Media/photoDetails';
import { splitIntoChunks } from '../../../Utils/collections';

const OPTION_ROWS = splitIntoChunks(DIRECTION_OPTIONS, 4);

/** A compass point in one tap, or an exact bearing. An invalid bearing is stored as none. */
export const DirectionField = ({ initialBearingDeg, onChange }) => {
  const [value, setValue] = useState(initialBearingDeg ?? null);
  const { bearingDeg, error } = parseBearing(value);

  const changeValue = newValue => {
    setValue(newValue);
    onChange(parseBearing(newValue).bearingDeg);
  };

  return (
    <FieldFrame label="Direction faced" error={error}>
      {OPTION_ROWS.map(options => (
        <OptionButtons
          key={options[0].label}
          label="Direction faced"
          options={options}
          value={findDirection(bearingDeg)?.value}
          onChange={degrees => changeValue(degrees === value ? null : degrees)}
        />
      ))}
      <NumberBox
        label="Bearing"
        placeholder="Or an exact bearing"
        unit="degrees"
        value={value}
        hasError={Boolean(error)}
        onChange={changeValue}
      />
    </FieldFrame>
  );
};
