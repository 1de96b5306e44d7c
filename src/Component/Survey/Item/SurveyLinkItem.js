import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../Control/Button';
import { PickerBox } from '../../../Control/PickerBox';
import { ellipsizeText } from '../../../Utils/text';
import { NotRecorded } from './ReadOnlyValue';

const MAX_NAME_LENGTH = 20;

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
          label={`Open ${ellipsizeText(value.name, MAX_NAME_LENGTH)}`}
          onPress={() =>
            navigation.push('Survey', { surveyId: value.surveyId })
          }
        />
      )}
    </>
  );
};
