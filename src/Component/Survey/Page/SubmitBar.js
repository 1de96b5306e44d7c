import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { AppText } from '../../../Control/AppText';
import { Button } from '../../../Control/Button';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { Icon } from '../../../Control/Icon';
import { Notice } from '../../../Control/Notice';
import { useCloseSheet } from '../../../Control/Sheet';
import { isError } from '../../../Domain/Form/evaluateForm';
import { findFieldAt } from '../../../Domain/Form/paths';
import {
  selectForm,
  selectOpenSurvey,
  submitAttempted,
} from '../../../Redux/openSurveySlice';
import { submitOpenSurvey } from '../../../Redux/openSurveyThunks';
import { showErrorToast, showToast } from '../../../Utils/toast';

const SaveState = () => {
  const hasFailed = useSelector(
    state => selectOpenSurvey(state).saveError !== null,
  );
  const color = hasFailed ? 'errorText' : 'secondaryText';
  return (
    <View style={styles.saveState}>
      <Icon
        name={hasFailed ? 'alert-circle-outline' : 'check'}
        size={18}
        color={color}
      />
      <AppText variant="secondary" color={color} style={styles.saveText}>
        {hasFailed ? 'Not saved' : 'Saved on this phone'}
      </AppText>
    </View>
  );
};

/** Away from its input, a warning needs the input's label. A formula's warning explains itself. */
const addFieldTitle = (template, issue) => {
  const { label, type } = findFieldAt(template.fields, issue.path) ?? {};
  return label && type !== 'computed' && !issue.message.includes(label)
    ? { ...issue, title: `${label}:` }
    : issue;
};

const WarningList = ({ warnings, onShowField }) => {
  const closeSheet = useCloseSheet();
  return warnings.map(({ path, title, message }) => (
    <Notice
      key={[...path, message].join()}
      tone="warning"
      title={title}
      message={message}
      actionLabel="View"
      onPress={() => closeSheet(() => onShowField(path[0]))}
    />
  ));
};

/** Submit goes to the first error or, with none, asks for confirmation and lists the warnings. */
export const SubmitBar = ({ onShowField, onSubmitted }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const [confirmation, setConfirmation] = useState(null);

  const validateSurvey = () => {
    const { issues, survey, template } = selectForm(store.getState());
    const firstError = issues.find(isError);
    dispatch(submitAttempted());
    if (firstError) {
      onShowField(firstError.path[0]);
    } else {
      const warnings = issues.map(issue => addFieldTitle(template, issue));
      setConfirmation({ name: survey.name, warnings });
    }
  };

  const submitSurvey = async () => {
    const { error } = await dispatch(submitOpenSurvey());
    if (error) {
      showErrorToast(error.message);
      return;
    }
    showToast(`${confirmation.name} submitted`);
    onSubmitted();
  };

  return (
    <View style={styles.bar}>
      <SaveState />
      <Button label="Submit" style={styles.submit} onPress={validateSurvey} />
      {confirmation && (
        <ConfirmSheet
          title={`Submit ${confirmation.name}?`}
          message="You can edit it again only if a manager returns it."
          confirmLabel={
            confirmation.warnings.length > 0 ? 'Submit anyway' : 'Submit survey'
          }
          cancelLabel="Keep editing"
          onConfirm={submitSurvey}
          onClose={() => setConfirmation(null)}
        >
          <WarningList
            warnings={confirmation.warnings}
            onShowField={onShowField}
          />
        </ConfirmSheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  saveState: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: 8,
  },
  saveText: { flex: 1 },
  submit: { minWidth: '42%' },
});
