import { Fragment } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Icon } from '../../../Control/Icon';
import { IconButton } from '../../../Control/IconButton';
import { Touchable } from '../../../Control/Touchable';
import { CONTENT_COLUMN, TOUCH_TARGET } from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';
import { RatingBadge } from './RatingBadge';

/** Underlines the start of each word of name that one of queryWords matches. */
const MatchedName = ({ name, queryWords }) => {
  const styles = useStyles();
  if (queryWords.length === 0) {
    return name;
  }
  return name.split(/([ -])/).map((word, index) => {
    const match = queryWords.find(prefix =>
      word.toLowerCase().startsWith(prefix),
    );
    return match ? (
      <Fragment key={index}>
        <Text style={styles.match}>{word.slice(0, match.length)}</Text>
        {word.slice(match.length)}
      </Fragment>
    ) : (
      word
    );
  });
};

/** A search result. A typed species has no star, because favorites refer to the plant list. */
export const SpeciesOptionRow = ({
  species,
  status,
  queryWords,
  isFreeText,
  isFavorite,
  isAdded,
  onToggleFavorite,
  onPress,
}) => {
  const styles = useStyles();
  const { scientificName, commonName } = species;
  return (
    <View style={styles.row}>
      {species.isTyped ? (
        <View style={styles.typedMark}>
          <Icon name="history" color="secondaryText" />
        </View>
      ) : (
        <IconButton
          icon={isFavorite ? 'star' : 'star-outline'}
          color={isFavorite ? 'favorite' : 'secondaryText'}
          label={`${isFavorite ? 'Unstar' : 'Star'} ${scientificName}`}
          onPress={onToggleFavorite}
        />
      )}
      <Touchable style={styles.target} onPress={onPress}>
        <View style={styles.names}>
          <AppText variant={isFreeText ? 'bodyStrong' : 'scientific'}>
            <MatchedName name={scientificName} queryWords={queryWords} />
          </AppText>
          {Boolean(commonName || isAdded) && (
            <AppText variant="secondary" color="secondaryText">
              <MatchedName name={commonName} queryWords={queryWords} />
              {commonName && isAdded ? ' · ' : null}
              {isAdded && (
                <AppText variant="label" color="primary">
                  Added
                </AppText>
              )}
            </AppText>
          )}
        </View>
        <RatingBadge status={status} />
      </Touchable>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    paddingLeft: 4,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  typedMark: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  target: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    paddingRight: 16,
  },
  names: { flex: 1 },
  match: { textDecorationLine: 'underline' },
}));
