import { useDispatch } from 'react-redux';
import { REJECTIONS_SUFFIX } from '../../Domain/Wetland/reviewIndicators';
import { useFieldValue } from '../../Hooks/useOpenForm';
import { changeField } from '../../Redux/openSurveyThunks';

/** Returns the operations on a factor's checklist and on the suggestions of its findings field. */
export const useIndicatorDecisions = ({ checklistKey, findingsKey }) => {
  const dispatch = useDispatch();
  const checklistPath = [checklistKey];
  const rejectionsPath = [findingsKey + REJECTIONS_SUFFIX];
  const rows = useFieldValue(checklistPath) ?? [];
  const rejections = useFieldValue(rejectionsPath) ?? {};

  const setChecked = (codes, isChecked) =>
    dispatch(
      changeField(checklistPath, [
        ...rows.filter(row => !codes.includes(row.id)),
        ...(isChecked
          ? codes.map(id => rows.find(row => row.id === id) ?? { id })
          : []),
      ]),
    );
  const setRejection = ({ id }, remark) =>
    dispatch(changeField(rejectionsPath, { ...rejections, [id]: remark }));

  return {
    rejections,
    setChecked,
    rejectSuggestion: (suggestion, remark) => {
      setChecked(suggestion.codes, false);
      setRejection(suggestion, remark);
    },
    restoreSuggestion: suggestion => setRejection(suggestion, null),
  };
};
