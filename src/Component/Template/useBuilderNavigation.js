import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { createBlankDraft } from '../../Domain/Template/drafts';
import { useCommand } from '../../Hooks/useCommand';
import { templateEndpoints } from '../../Redux/Endpoints/templateEndpoints';
import { draftOpened } from '../../Redux/templateDraftSlice';

/** Returns the ways into the template builder. */
export const useBuilderNavigation = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [loadCopyDraft] = useCommand(templateEndpoints.loadCopyDraft);
  const [loadVersionDraft] = useCommand(templateEndpoints.loadVersionDraft);

  const openBuilder = draft => {
    dispatch(draftOpened(draft));
    navigation.navigate('TemplateBuilder');
  };

  return {
    startBlankTemplate: name => openBuilder(createBlankDraft(name)),
    duplicateTemplate: templateId => loadCopyDraft(templateId, openBuilder),
    editTemplate: ({ familyId, templateId }) =>
      loadVersionDraft({ familyId, templateId }, openBuilder),
  };
};
