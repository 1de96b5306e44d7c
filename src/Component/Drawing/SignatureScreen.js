import moment from 'moment';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../Control/AppText';
import { Button } from '../../Control/Button';
import { Card } from '../../Control/Card';
import { FieldFrame } from '../../Control/FieldFrame';
import { Footer } from '../../Control/Footer';
import { FormScrollView } from '../../Control/FormScrollView';
import { Header } from '../../Control/Header';
import { Screen } from '../../Control/Screen';
import { TextField } from '../../Control/TextField';
import { EMPTY_SIGNATURE, isDrawingFull } from '../../Domain/Drawing/strokes';
import { useFieldValue, useFormSelector } from '../../Hooks/useOpenForm';
import { useUser } from '../../Hooks/useUser';
import { changeField } from '../../Redux/openSurveyThunks';
import { LeaveGuard } from '../Shared/LeaveGuard';
import { DrawingPad } from './Page/DrawingPad';

const MAX_TEXT_LENGTH = 100;

/** Signs the empty signature field at route.params.path. help is the statement being signed. */
export const SignatureScreen = ({ navigation, route }) => {
  const { path, label, help } = route.params;
  const dispatch = useDispatch();
  const surveyName = useFormSelector(form => form.survey.name);
  const isSigned = Boolean(useFieldValue(path));
  const [strokes, setStrokes] = useState([]);
  const [name, setName] = useState(useUser().displayName);
  const [title, setTitle] = useState('');
  const [wasSaveAttempted, setWasSaveAttempted] = useState(false);
  const drawing = { ...EMPTY_SIGNATURE, strokes };
  const strokesError = strokes.length === 0 && 'Sign in the box';
  const nameError = name.trim() === '' && 'Name is required';

  useEffect(() => {
    if (isSigned) {
      navigation.goBack();
    }
  }, [isSigned, navigation]);

  const saveSignature = () => {
    setWasSaveAttempted(true);
    if (!strokesError && !nameError) {
      const signer = { name: name.trim(), title: title.trim() };
      const signedAt = moment().format();
      dispatch(changeField(path, { ...drawing, ...signer, signedAt }));
    }
  };

  return (
    <Screen>
      <Header title={label} subtitle={surveyName} onClose={navigation.goBack} />
      <FormScrollView>
        <Card>
          {Boolean(help) && <AppText variant="secondary">{help}</AppText>}
          <FieldFrame
            isRequired
            label="Sign with a finger"
            error={wasSaveAttempted && strokesError}
          >
            <DrawingPad
              label="Signature pad"
              guide="baseline"
              drawing={drawing}
              isDisabled={isDrawingFull(drawing)}
              style={styles.pad}
              onChange={setStrokes}
            />
          </FieldFrame>
          <Button
            variant="tonal"
            icon="eraser"
            label="Clear"
            isDisabled={strokes.length === 0}
            onPress={() => setStrokes([])}
          />
          <TextField
            isRequired
            label="Name"
            value={name}
            error={wasSaveAttempted && nameError}
            maxLength={MAX_TEXT_LENGTH}
            autoCapitalize="words"
            onChangeText={setName}
          />
          <TextField
            label="Title"
            value={title}
            maxLength={MAX_TEXT_LENGTH}
            autoCapitalize="words"
            onChangeText={setTitle}
          />
        </Card>
      </FormScrollView>
      <Footer>
        <Button label="Save signature" onPress={saveSignature} />
      </Footer>
      <LeaveGuard
        isActive={!isSigned && (strokes.length > 0 || title !== '')}
        message="This signature has not been saved."
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  pad: { aspectRatio: EMPTY_SIGNATURE.width / EMPTY_SIGNATURE.height },
});
