import { useState } from 'react';
import { useDevice } from '../../Context/DeviceContext';
import { EmptyState, ErrorState } from '../../Control/EmptyState';
import { Header } from '../../Control/Header';
import { Screen } from '../../Control/Screen';
import { useFormSelector } from '../../Hooks/useOpenForm';
import { usePermission } from '../../Hooks/usePermission';
import { formatCount, joinDetails } from '../../Utils/format';
import { SaveErrorBanner } from '../Survey/Page/SaveErrorBanner';
import { Viewfinder } from './Page/Viewfinder';
import { useFieldPhotos } from './usePhotos';

/** Adds photos to the field at route.params.path. For the kind 'drawing' it closes after one. */
export const CameraScreen = ({ navigation, route }) => {
  const { path, label, kind } = route.params;
  const { permissions, crashReporter } = useDevice();
  const permission = usePermission('camera');
  const surveyName = useFormSelector(form => form.survey.name);
  const fieldPhotos = useFieldPhotos(path);
  const photos = kind === 'photo' ? fieldPhotos : [];
  const [hasFailed, setHasFailed] = useState(false);

  const handleError = error => {
    crashReporter.recordError(error);
    setHasFailed(true);
  };

  return (
    <Screen>
      <Header
        title={label}
        subtitle={joinDetails(
          surveyName,
          photos.length > 0 && formatCount(photos.length, 'photo'),
        )}
        onClose={navigation.goBack}
      />
      <SaveErrorBanner />
      {permission === 'denied' && (
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title="Camera access is off"
          message="Allow Tussock to use the camera, then come back to take your photos."
          action={{
            label: 'Open Settings',
            icon: 'cog-outline',
            onPress: () => permissions.openSettings(),
          }}
        />
      )}
      {permission === 'granted' &&
        (hasFailed ? (
          <ErrorState
            title="The camera stopped"
            message="Close any other app that is using it, then try again."
            onRetry={() => setHasFailed(false)}
          />
        ) : (
          <Viewfinder
            path={path}
            kind={kind}
            lastPhoto={photos.at(-1)}
            onError={handleError}
          />
        ))}
    </Screen>
  );
};
