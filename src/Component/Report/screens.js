import { BrandingEditorScreen } from '../Branding/BrandingEditorScreen';
import { BrandingListScreen } from '../Branding/BrandingListScreen';
import { ReportListScreen } from './ReportListScreen';
import { ReportOptionsScreen } from './ReportOptionsScreen';
import { ReportPreviewScreen } from './ReportPreviewScreen';
import { ReportSurveysScreen } from './ReportSurveysScreen';

export const REPORT_SCREENS = {
  Reports: () => ReportListScreen,
  ReportSurveys: () => ReportSurveysScreen,
  ReportOptions: () => ReportOptionsScreen,
  ReportPreview: () => ReportPreviewScreen,
  Branding: () => BrandingListScreen,
  BrandingEditor: () => BrandingEditorScreen,
};
