import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { chooseColorOnBrand } from '../../../Domain/Report/branding';
import { PAPER_COLORS } from '../../../Themes/paperColors';
import { MAX_BAR_FONT_SCALE } from '../../../Themes/typography';
import { BrandLogo } from '../Item/BrandLogo';

/** The running header of a report page with profile's branding. */
export const HeaderPreview = ({ profile }) => (
  <View style={styles.paper}>
    <View style={[styles.header, { borderBottomColor: profile.brandColor }]}>
      <BrandLogo profile={profile} />
      <AppText
        variant="caption"
        numberOfLines={4}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.headerText}
      >
        {profile.headerText}
      </AppText>
    </View>
  </View>
);

/** The running header, and the cover's title on the brand color. */
export const PagePreview = ({ profile }) => {
  const textStyle = { color: chooseColorOnBrand(profile.brandColor) };
  return (
    <View>
      <HeaderPreview profile={profile} />
      <View style={[styles.band, { backgroundColor: profile.brandColor }]}>
        <AppText variant="title" style={textStyle}>
          Report title
        </AppText>
        <AppText variant="secondary" numberOfLines={2} style={textStyle}>
          Prepared by {profile.name.trim() || 'your firm'}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  paper: { padding: 16, paddingTop: 12, backgroundColor: PAPER_COLORS.paper },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingBottom: 8,
    borderBottomWidth: 2,
  },
  headerText: { flex: 1.2, textAlign: 'right', color: PAPER_COLORS.text },
  band: { paddingHorizontal: 16, paddingVertical: 20 },
});
