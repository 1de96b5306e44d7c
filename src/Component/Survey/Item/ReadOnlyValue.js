import { AppText } from '../../../Control/AppText';
import { formatValue } from '../../../Domain/Form/formatValue';
import { getSiblingPath } from '../../../Domain/Form/paths';
import { OTHER_SUFFIX } from '../../../Domain/Form/values';
import { useFieldValue } from '../../../Hooks/useOpenForm';

export const NotRecorded = ({ style }) => (
  <AppText color="secondaryText" style={style}>
    Not recorded
  </AppText>
);

export const ReadOnlyValue = ({ field, path, value }) => {
  const text = formatValue(
    field,
    value,
    useFieldValue(getSiblingPath(path, OTHER_SUFFIX)),
  );
  return text ? <AppText selectable>{text}</AppText> : <NotRecorded />;
};
