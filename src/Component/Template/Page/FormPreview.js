import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { SkeletonList } from '../../../Control/SkeletonList';
import { createPreviewForm } from '../../../Domain/Template/previewForm';
import { useFormSelector } from '../../../Hooks/useOpenForm';
import { useUser } from '../../../Hooks/useUser';
import { openPreview } from '../../../Redux/openSurveyThunks';
import { FormSections } from '../../Survey/Page/FormSections';

/** The working form of template, whose answers are not stored. It opens at initialFieldKey, if given. */
export const FormPreview = ({ template, header, initialFieldKey }) => {
  const dispatch = useDispatch();
  const { displayName } = useUser();
  const sectionsRef = useRef(null);
  const previewForm = useMemo(
    () => createPreviewForm(template, { displayName }),
    [template, displayName],
  );
  const isOpen = useFormSelector(
    form => form.survey.id === previewForm.survey.id,
  );

  useFocusEffect(
    useCallback(() => {
      if (!isOpen) {
        dispatch(openPreview(previewForm));
      }
    }, [dispatch, isOpen, previewForm]),
  );

  useEffect(() => {
    if (isOpen && initialFieldKey) {
      sectionsRef.current.showField(initialFieldKey);
    }
  }, [isOpen, initialFieldKey]);

  return isOpen ? (
    <FormSections ref={sectionsRef} header={header} />
  ) : (
    <SkeletonList />
  );
};
