import { ChangePasswordScreen } from './ChangePasswordScreen';
import { MemberEditorScreen } from './MemberEditorScreen';
import { TeamScreen } from './TeamScreen';

export const TEAM_SCREENS = {
  Team: () => TeamScreen,
  MemberEditor: () => MemberEditorScreen,
  ChangePassword: () => ChangePasswordScreen,
};
