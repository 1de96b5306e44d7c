import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** One option of a RowCard whose role is "radiogroup". */
export const RadioRow = ({ isChecked, ...listRowProps }) => (
  <ListRow
    {...listRowProps}
    role="radio"
    aria-checked={isChecked}
    leading={
      <Icon
        name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
        color={isChecked ? 'primary' : 'inputBorder'}
      />
    }
    trailing={null}
  />
);
