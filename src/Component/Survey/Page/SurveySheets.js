import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { MenuSheet } from '../../../Control/MenuSheet';
import { PromptSheet } from '../../../Control/PromptSheet';
import { canDeleteSurvey } from '../../../Domain/Survey/permissions';
import { useCommand } from '../../../Hooks/useCommand';
import { useFormSelector } from '../../../Hooks/useOpenForm';
import { surveyEndpoints } from '../../../Redux/Endpoints/surveyEndpoints';
import { renameOpenSurvey } from '../../../Redux/openSurveyThunks';
import { selectUser } from '../../../Redux/sessionSlice';
import { showToast } from '../../../Utils/toast';

const MAX_NAME_LENGTH = 200;

const selectMenuState = ({ survey, template, context, isEditable }, state) => ({
  surveyId: survey.id,
  name: survey.name,
  isEditable,
  isDeletable: canDeleteSurvey(selectUser(state), survey),
  isProjectActive: context.project.status === 'active',
  followUpLabel: template.properties.followUpLabel,
});

/** The survey's menu and the sheets that it leads to. openSheet names the one on display. */
export const SurveySheets = ({ openSheet, onChange }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {
    surveyId,
    name,
    isEditable,
    isDeletable,
    isProjectActive,
    followUpLabel,
  } = useFormSelector(selectMenuState);
  const [duplicateSurvey] = useCommand(surveyEndpoints.duplicateSurvey);
  const [createFollowUp] = useCommand(surveyEndpoints.createFollowUp);
  const [deleteSurvey] = useCommand(surveyEndpoints.deleteSurvey);
  const closeSheet = () => onChange(null);

  const openDraft = draft => {
    showToast(`${draft.name} started from ${name}`);
    navigation.replace('Survey', { surveyId: draft.id });
  };

  if (openSheet === 'rename') {
    return (
      <PromptSheet
        title="Rename survey"
        label="Name"
        initialValue={name}
        maxLength={MAX_NAME_LENGTH}
        confirmLabel="Save"
        onConfirm={newName => dispatch(renameOpenSurvey(newName))}
        onClose={closeSheet}
      />
    );
  }
  if (openSheet === 'delete') {
    return (
      <ConfirmSheet
        isDestructive
        title={`Delete ${name}?`}
        message="Its answers, photos and points go with it, on every phone."
        confirmLabel="Delete draft"
        onConfirm={() => deleteSurvey(surveyId, () => navigation.goBack())}
        onClose={closeSheet}
      />
    );
  }
  const items = [
    isEditable && {
      icon: 'pencil-outline',
      label: 'Rename',
      onPress: () => onChange('rename'),
    },
    isProjectActive &&
      followUpLabel && {
        icon: 'file-plus-outline',
        label: followUpLabel,
        description: 'A new draft for this site, without the findings',
        opensScreen: true,
        onPress: () => createFollowUp(surveyId, openDraft),
      },
    isProjectActive && {
      icon: 'content-copy',
      label: 'Duplicate',
      description: 'A new draft with these answers, without points or photos',
      opensScreen: true,
      onPress: () => duplicateSurvey(surveyId, openDraft),
    },
    {
      icon: 'history',
      label: 'History',
      opensScreen: true,
      onPress: () => navigation.navigate('SurveyHistory', { surveyId }),
    },
    isDeletable && {
      icon: 'trash-can-outline',
      label: 'Delete draft',
      isDestructive: true,
      onPress: () => onChange('delete'),
    },
  ];
  return (
    openSheet === 'menu' && <MenuSheet items={items} onClose={closeSheet} />
  );
};
