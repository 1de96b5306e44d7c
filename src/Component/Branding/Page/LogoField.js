import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Control/Button';
import { FieldFrame } from '../../../Control/FieldFrame';
import { IconButton } from '../../../Control/IconButton';
import { MEDIA_KINDS } from '../../../Domain/Media/kinds';
import { useCommand } from '../../../Hooks/useCommand';
import { brandingEndpoints } from '../../../Redux/Endpoints/brandingEndpoints';
import { LibraryDeniedNotice } from '../../Capture/Page/PermissionNotice';

export const LogoField = ({ mediaId, onChange }) => {
  const [pickLogo, isPicking] = useCommand(brandingEndpoints.pickLogo);
  const [isDenied, setIsDenied] = useState(false);

  const handlePicked = result => {
    setIsDenied(result.isDenied);
    if (result.mediaId) {
      onChange(result.mediaId);
    }
  };

  return (
    <FieldFrame
      label="Logo"
      help={`A PNG or JPEG of any shape, up to ${MEDIA_KINDS.logo.maxMegabytes} MB.`}
    >
      <View style={styles.row}>
        <Button
          label={mediaId ? 'Change logo' : 'Choose logo'}
          icon="image-outline"
          variant="tonal"
          isBusy={isPicking}
          style={styles.button}
          onPress={() => pickLogo(undefined, handlePicked)}
        />
        {Boolean(mediaId) && (
          <IconButton
            icon="trash-can-outline"
            label="Remove logo"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isDenied && <LibraryDeniedNotice />}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
