import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../Control/Button';
import { Card, RowCard } from '../../Control/Card';
import { FormScrollView } from '../../Control/FormScrollView';
import { Header } from '../../Control/Header';
import { OptionalIconTile } from '../../Control/IconTile';
import { ListRow } from '../../Control/ListRow';
import { OptionButtons } from '../../Control/OptionButtons';
import { Screen } from '../../Control/Screen';
import { SectionLabel } from '../../Control/SectionLabel';
import { isAdmin, ROLE_LABELS } from '../../Domain/Account/roles';
import { formatServerUrl } from '../../Domain/Account/serverUrl';
import { useUser } from '../../Hooks/useUser';
import { selectSettings, updateSettings } from '../../Redux/settingsSlice';
import { selectSync } from '../../Redux/syncSlice';
import { syncManually } from '../../Redux/syncThunks';
import { SyncBanner } from '../Sync/Page/SyncBanner';
import { useLastSyncText } from '../Sync/useLastSyncText';
import { PlantListRow } from '../Species/Item/PlantListRow';
import { SignOutSheet } from './Page/SignOutSheet';

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];
const GNSS_SOURCE_LABELS = {
  device: 'This phone',
  external: 'External receiver',
};

export const SettingsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const user = useUser();
  const settings = useSelector(selectSettings);
  const isSyncing = useSelector(state => selectSync(state).isSyncing);
  const lastSyncText = useLastSyncText();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const createOpener = screenName => () => navigation.navigate(screenName);

  return (
    <Screen>
      <Header
        title="Settings"
        subtitle={formatServerUrl(settings.serverUrl ?? '')}
        onBack={navigation.goBack}
      />
      <SyncBanner />
      <FormScrollView>
        <RowCard>
          <ListRow
            leading={<OptionalIconTile icon="account-outline" />}
            title={user.displayName}
            subtitle={`${ROLE_LABELS[user.role]}\n${user.email}`}
          />
          <ListRow
            icon="key-outline"
            title="Change password"
            onPress={createOpener('ChangePassword')}
          />
        </RowCard>

        <SectionLabel>This phone</SectionLabel>
        <RowCard>
          <ListRow
            icon="cloud-sync-outline"
            title="Sync details"
            subtitle={lastSyncText}
            onPress={createOpener('SyncDetails')}
          />
          <ListRow
            icon="crosshairs-gps"
            title="GNSS source"
            subtitle={GNSS_SOURCE_LABELS[settings.gnssSource]}
            onPress={createOpener('GnssSettings')}
          />
        </RowCard>
        <Button
          variant="tonal"
          icon="sync"
          label="Sync now"
          isBusy={isSyncing}
          onPress={() => dispatch(syncManually())}
        />

        <SectionLabel>Organization</SectionLabel>
        <RowCard>
          <ListRow
            icon="file-document-multiple-outline"
            title="Form library"
            onPress={createOpener('TemplateLibrary')}
          />
          <PlantListRow />
          {isAdmin(user) && (
            <ListRow
              icon="palette-outline"
              title="Report branding"
              onPress={createOpener('Branding')}
            />
          )}
          {isAdmin(user) && (
            <ListRow
              icon="account-group-outline"
              title="Team"
              onPress={createOpener('Team')}
            />
          )}
        </RowCard>

        <SectionLabel>Appearance</SectionLabel>
        <Card>
          <OptionButtons
            label="Appearance"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={theme => dispatch(updateSettings({ theme }))}
          />
        </Card>

        <Button
          variant="danger"
          icon="logout"
          label="Sign out"
          onPress={() => setIsSigningOut(true)}
        />
      </FormScrollView>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
};
