import { View } from 'react-native';
import { createStyles } from '../Themes/theme';
import { MAX_BAR_FONT_SCALE } from '../Themes/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

export const SearchBox = ({ label, value, onChangeText, ...textBoxProps }) => {
  const styles = useStyles();
  return (
    <TextBox
      style={styles.box}
      placeholder={label}
      {...textBoxProps}
      label={label}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      value={value}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.icon}>
          <Icon name="magnify" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
      onChangeText={onChangeText}
    />
  );
};

const useStyles = createStyles(colors => ({
  box: { borderColor: colors.divider },
  icon: { paddingLeft: 12 },
}));
