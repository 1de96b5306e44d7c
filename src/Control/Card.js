import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';

export const Divider = () => {
  const styles = useStyles();
  return <View style={styles.divider} />;
};

/** A bordered surface that pads and spaces its children. */
export const Card = ({ style, ...viewProps }) => {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
};

/** A bordered surface of full-width rows, with a divider between each two. */
export const RowCard = ({ children, style, ...viewProps }) => {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
};

/** One row of a card whose rows are separate items of a virtualized list. */
export const CardSegment = ({ isFirst, isLast, children }) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
      ]}
    >
      {children}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  padded: { padding: 16, gap: 16 },
  // The padding replaces the border, so that a recycled row keeps its measured height.
  openTop: {
    paddingTop: 1,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
