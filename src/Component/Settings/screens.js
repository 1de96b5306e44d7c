import { TEAM_SCREENS } from '../Team/screens';
import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_SCREENS = {
  Settings: () => SettingsScreen,
  ...TEAM_SCREENS,
};
