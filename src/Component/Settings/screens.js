import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_SCREENS = { Settings: () => SettingsScreen };
