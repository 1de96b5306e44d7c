import { GnssSettingsScreen } from './GnssSettingsScreen';

export const CAPTURE_SCREENS = {
  GnssSettings: () => GnssSettingsScreen,
};
