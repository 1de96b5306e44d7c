import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../Control/Icon';
import { Touchable } from '../../../Control/Touchable';
import { SurveyRow } from '../../Project/Item/SurveyRow';

/** A checkbox that selects survey, beside the row that opens it. */
export const SelectableSurveyRow = ({
  survey,
  isChecked,
  isSelectable,
  onChange,
  onPress,
}) => (
  <View style={styles.row}>
    <Touchable
      role="checkbox"
      aria-label={`Select ${survey.name}`}
      aria-checked={isChecked}
      disabled={!isSelectable}
      style={styles.checkbox}
      onPress={() => onChange(!isChecked)}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'primary' : 'inputBorder'}
      />
    </Touchable>
    <SurveyRow survey={survey} style={styles.survey} onPress={onPress} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: { justifyContent: 'center', paddingLeft: 15, paddingRight: 12 },
  survey: { flex: 1, paddingLeft: 0 },
});
