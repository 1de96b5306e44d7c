import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../Control/Button';
import { SheetButton } from '../../../Control/ConfirmSheet';
import { FieldFrame } from '../../../Control/FieldFrame';
import { Notice } from '../../../Control/Notice';
import { OptionButtons } from '../../../Control/OptionButtons';
import { SelectBox } from '../../../Control/SelectBox';
import { Sheet, useCloseSheet } from '../../../Control/Sheet';
import { TextField } from '../../../Control/TextField';
import { formatOutput } from '../../../Domain/Form/formatValue';
import { getOptions } from '../../../Domain/Form/options';
import { getSiblingPath } from '../../../Domain/Form/paths';
import { isEmptyValue, OVERRIDE_SUFFIX } from '../../../Domain/Form/values';
import { useFieldValue } from '../../../Hooks/useOpenForm';
import { changeField } from '../../../Redux/openSurveyThunks';

const MAX_BUTTON_COUNT = 4;

const OverrideForm = ({ output, override, onSave }) => {
  const closeSheet = useCloseSheet();
  const [value, setValue] = useState(override?.outputs[output.key]);
  const [remark, setRemark] = useState(override?.remark ?? '');
  const [wasSaveAttempted, setWasSaveAttempted] = useState(false);
  const options = getOptions(output);
  const Choice = options.length > MAX_BUTTON_COUNT ? SelectBox : OptionButtons;

  const handleSave = () => {
    setWasSaveAttempted(true);
    if (!isEmptyValue(value) && !isEmptyValue(remark)) {
      closeSheet(() =>
        onSave({ outputs: { [output.key]: value }, remark: remark.trim() }),
      );
    }
  };

  return (
    <>
      <FieldFrame
        label="Your finding"
        error={wasSaveAttempted && isEmptyValue(value) && 'Choose your finding'}
      >
        <Choice
          label="Your finding"
          options={options}
          value={value}
          onChange={setValue}
        />
      </FieldFrame>
      <TextField
        multiline
        label="Remark"
        help="The report prints this beside the result."
        value={remark}
        error={
          wasSaveAttempted &&
          isEmptyValue(remark) &&
          'An override needs a remark'
        }
        onChangeText={setRemark}
      />
      <Button label="Save override" onPress={handleSave} />
      {override && (
        <SheetButton
          variant="text"
          label="Use the calculated result"
          onPress={() => onSave(null)}
        />
      )}
    </>
  );
};

/** Lets the user replace the first output of a computed field, with a remark. */
export const OverrideControl = ({ field, path, result, isReadOnly }) => {
  const dispatch = useDispatch();
  const overridePath = getSiblingPath(path, OVERRIDE_SUFFIX);
  const override = useFieldValue(overridePath);
  const [isEditing, setIsEditing] = useState(false);
  const [output] = field.outputs;
  const calculatedText =
    formatOutput(output, result?.calculated?.[output.key]) || 'no result';
  return (
    <>
      {override && (
        <Notice
          icon="account-edit-outline"
          title={`Overridden (calculated: ${calculatedText}).`}
          message={override.remark}
        />
      )}
      {!isReadOnly && (
        <Button
          variant="text"
          icon="pencil-outline"
          label={override ? 'Edit override' : 'Override'}
          style={styles.button}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <Sheet title={field.label} onClose={() => setIsEditing(false)}>
          <OverrideForm
            output={output}
            override={override}
            onSave={newOverride =>
              dispatch(changeField(overridePath, newOverride))
            }
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    minHeight: 48,
    marginBottom: -10,
    paddingHorizontal: 0,
  },
});
