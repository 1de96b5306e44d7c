import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../Control/AppText';
import { KeyboardScrollView } from '../../Control/FormScrollView';
import { Mark } from '../../Control/Mark';
import { PromptSheet } from '../../Control/PromptSheet';
import { Screen } from '../../Control/Screen';
import { Touchable } from '../../Control/Touchable';
import {
  formatServerUrl,
  parseServerUrl,
} from '../../Domain/Account/serverUrl';
import { selectSettings, updateSettings } from '../../Redux/settingsSlice';
import { SignInBackdrop } from './Page/SignInBackdrop';
import { SignInCard } from './Page/SignInCard';

const validateServerUrl = text =>
  parseServerUrl(text) ? null : 'Enter an address such as field.example.com';

export const SignInScreen = () => {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { serverUrl } = useSelector(selectSettings);
  const [isEditingServer, setIsEditingServer] = useState(false);

  return (
    <Screen>
      <SignInBackdrop />
      <KeyboardScrollView contentContainerStyle={styles.scrollContent}>
        <View
          style={[
            styles.content,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          <View style={styles.brand}>
            <Mark />
            <AppText role="heading" variant="display" color="onHeader">
              Tussock
            </AppText>
            <AppText color="onHeaderSecondary" style={styles.centeredText}>
              Field data, ready to report
            </AppText>
          </View>
          <SignInCard onServerMissing={() => setIsEditingServer(true)} />
          <Touchable
            style={styles.server}
            onPress={() => setIsEditingServer(true)}
          >
            <AppText
              variant="secondary"
              color="onHeaderSecondary"
              style={styles.centeredText}
            >
              Server: {serverUrl ? formatServerUrl(serverUrl) : 'not set'} ·{' '}
              <AppText variant="secondary" color="onHeader" style={styles.link}>
                {serverUrl ? 'Change' : 'Set address'}
              </AppText>
            </AppText>
          </Touchable>
        </View>
      </KeyboardScrollView>
      {isEditingServer && (
        <PromptSheet
          title="Your firm’s server"
          label="Server address"
          help="Your admin can tell you this address."
          placeholder="field.example.com"
          initialValue={serverUrl ?? ''}
          confirmLabel="Save"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          validate={validateServerUrl}
          onConfirm={text =>
            dispatch(updateSettings({ serverUrl: parseServerUrl(text) }))
          }
          onClose={() => setIsEditingServer(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  content: { alignItems: 'center', gap: 8, padding: 20 },
  brand: { alignItems: 'center', gap: 4, marginBottom: 32 },
  server: { justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  link: { textDecorationLine: 'underline' },
});
