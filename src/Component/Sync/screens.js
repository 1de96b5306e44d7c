import { ConflictScreen } from '../Conflict/ConflictScreen';
import { SurveyHistoryScreen } from '../Review/SurveyHistoryScreen';
import { OfflineDownloadScreen } from './OfflineDownloadScreen';
import { SyncDetailsScreen } from './SyncDetailsScreen';

export const SYNC_SCREENS = {
  SyncDetails: () => SyncDetailsScreen,
  OfflineDownload: () => OfflineDownloadScreen,
  Conflict: () => ConflictScreen,
  SurveyHistory: () => SurveyHistoryScreen,
};
