import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../Control/Button';
import { PickerBox } from '../../../Control/PickerBox';
import { NotRecorded } from './ReadOnlyValue';

export const SurveyLinkItem = ({
  field,
  path,
  value,
  isReadOnly,
  hasError,
  onChange,
}) => {
  const navigation = useNavigation();
  return (
    <>
      {isReadOnly && !value && <NotRecorded />}
      {!isReadOnly && (
        <PickerBox
          label={field.label}
          icon="link-variant"
          text={value?.name}
          placeholder="Choose a survey"
          hasError={hasError}
          onPress={() =>
            navigation.navigate('SurveyLink', { path, label: field.label })
          }
          onClear={() => onChange(null)}
        />
      )}
      {value && (
        <Button
          variant="tonal"
          icon="open-in-app"
          label={`Open ${value.name}`}
          onPress={() =>
            navigation.push('Survey', { surveyId: value.surveyId })
          }
        />
      )}
    </>
  );
};
