import { ListRow } from './ListRow';
import { Sheet, useCloseSheet } from './Sheet';

/** A row that closes its sheet and then calls onPress. With opensScreen, that screen does not wait. */
export const SheetRow = ({ opensScreen, onPress, ...listRowProps }) => {
  const closeSheet = useCloseSheet();
  return (
    <ListRow
      {...listRowProps}
      onPress={() => closeSheet(onPress, { isImmediate: opensScreen })}
    />
  );
};

/**
 * items is [{ key?, icon, label, description?, isDestructive?, opensScreen?, onPress }]. Falsy items
 * are omitted.
 */
export const MenuSheet = ({ title, items, onClose }) => (
  <Sheet hasRows title={title} onClose={onClose}>
    {items.filter(Boolean).map(item => (
      <SheetRow
        key={item.key ?? item.label}
        icon={item.icon}
        title={item.label}
        subtitle={item.description}
        color={item.isDestructive ? 'errorText' : 'text'}
        trailing={null}
        opensScreen={item.opensScreen}
        onPress={item.onPress}
      />
    ))}
  </Sheet>
);
