import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { darkenForPaper } from '../../../Domain/Report/branding';
import { mediaEndpoints } from '../../../Redux/Endpoints/mediaEndpoints';
import { MAX_BAR_FONT_SCALE } from '../../../Themes/typography';

const LOGO_HEIGHT = 44;

/** The profile's logo at the left of its box or, as on a report, its name if it has none. */
export const BrandLogo = ({ profile }) => {
  const { currentData: uri } = mediaEndpoints.getMediaUri.useQuery(profile, {
    skip: !profile.mediaId,
  });
  const [aspectRatio, setAspectRatio] = useState(1);

  useEffect(() => {
    if (uri) {
      Image.getSize(uri, (width, height) => setAspectRatio(width / height));
    }
  }, [uri]);

  return (
    <View style={styles.box}>
      {uri ? (
        <Image
          aria-label="Logo"
          source={{ uri }}
          resizeMode="contain"
          style={[styles.logo, { width: LOGO_HEIGHT * aspectRatio }]}
        />
      ) : (
        <AppText
          variant="label"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={{ color: darkenForPaper(profile.brandColor) }}
        >
          {profile.name.trim() || 'Your firm'}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: LOGO_HEIGHT, justifyContent: 'center' },
  logo: { height: LOGO_HEIGHT, maxWidth: '100%' },
});
