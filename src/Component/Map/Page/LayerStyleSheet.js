import { StyleSheet, View } from 'react-native';
import { SheetButton } from '../../../Control/ConfirmSheet';
import { FieldFrame } from '../../../Control/FieldFrame';
import { Icon } from '../../../Control/Icon';
import { OptionButtons } from '../../../Control/OptionButtons';
import { Sheet } from '../../../Control/Sheet';
import { Touchable } from '../../../Control/Touchable';
import { LAYER_COLORS } from '../../../Themes/mapColors';
import { RADIUS } from '../../../Themes/metrics';

const AREA_STYLES = [
  { value: false, label: 'Filled' },
  { value: true, label: 'Outline only' },
];

/** onChange receives the changes to layer. */
export const LayerStyleSheet = ({ layer, onChange, onClose }) => (
  <Sheet title={layer.name} onClose={onClose}>
    <FieldFrame label="Color">
      <View role="radiogroup" aria-label="Color" style={styles.colors}>
        {LAYER_COLORS.map(({ value: color, label }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={label}
            aria-checked={color === layer.color}
            style={[styles.color, { backgroundColor: color }]}
            onPress={() => onChange({ color })}
          >
            {color === layer.color && <Icon name="check-bold" color="white" />}
          </Touchable>
        ))}
      </View>
    </FieldFrame>
    <FieldFrame label="Areas">
      <OptionButtons
        label="Areas"
        options={AREA_STYLES}
        value={Boolean(layer.properties.isOutlined)}
        onChange={isOutlined => onChange({ properties: { isOutlined } })}
      />
    </FieldFrame>
    <SheetButton variant="tonal" label="Done" />
  </Sheet>
);

const styles = StyleSheet.create({
  colors: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  color: {
    flexBasis: '17%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});
