import { SurveyLinkScreen } from './SurveyLinkScreen';
import { SurveyScreen } from './SurveyScreen';
import { TableRowScreen } from './TableRowScreen';

export const SURVEY_SCREENS = {
  Survey: () => SurveyScreen,
  TableRow: () => TableRowScreen,
  SurveyLink: () => SurveyLinkScreen,
};
