import { AppText } from '../../../Control/AppText';
import { FieldFrame } from '../../../Control/FieldFrame';
import { OptionButtons } from '../../../Control/OptionButtons';
import { INDICATOR_STATUSES } from '../../../Domain/Species/indicatorStatuses';
import { getStatusLabel } from '../Item/RatingBadge';

const STATUS_GROUPS = {
  Hydrophytic: ['OBL', 'FACW', 'FAC'],
  'Not hydrophytic': ['FACU', 'UPL', 'NL'],
  Unrated: ['NI', 'UNKNOWN'],
};

export const RatingField = ({ value, help, isMissing, onChange }) => (
  <FieldFrame label="Rating" help={help} error={isMissing && 'Choose a rating'}>
    {Object.entries(STATUS_GROUPS).map(([label, statuses]) => (
      <OptionButtons
        key={label}
        label={label}
        options={statuses.map(status => ({
          value: status,
          label: getStatusLabel(status),
        }))}
        value={value}
        hasError={isMissing}
        onChange={onChange}
      />
    ))}
    {Boolean(value) && (
      <AppText variant="secondary" color="secondaryText">
        {INDICATOR_STATUSES[value].description}
      </AppText>
    )}
  </FieldFrame>
);
