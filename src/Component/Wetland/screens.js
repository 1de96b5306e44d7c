import { MunsellPickerScreen } from './MunsellPickerScreen';

export const WETLAND_SCREENS = { MunsellPicker: () => MunsellPickerScreen };
