import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { Notice } from '../../../Control/Notice';
import { AXES, formatDegrees } from '../../../Domain/Position/coordinates';
import { SOURCES } from '../../../Domain/Position/fixes';
import { formatAge, listGnssWarnings } from '../../../Domain/Position/status';
import { useIsCompact } from '../../../Themes/layout';
import { joinDetails } from '../../../Utils/format';
import { AccuracyRing } from './AccuracyRing';
import { LocationDeniedNotice } from './PermissionNotice';

const MAX_LIVE_AGE_MS = 2000;
// Below this width, nine decimals in title type do not fit beside the ring.
const MIN_REGULAR_WIDTH = 380;

export const SourceBadge = ({ fix }) =>
  fix && <Badge {...SOURCES[fix.source]} />;

const FixDetails = ({ fix, ageMs, isCompact }) => (
  <>
    {Object.entries(AXES).map(([axis, { label }]) => (
      <View key={axis}>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText
          variant={isCompact ? 'bodyStrong' : 'title'}
          style={styles.degrees}
        >
          {formatDegrees(fix[axis], fix.source)}°
        </AppText>
      </View>
    ))}
    <AppText variant="caption" color="secondaryText">
      {`Fix at ${moment(fix.timestamp).format('h:mm:ss A')}\n`}
      {joinDetails(
        ageMs < MAX_LIVE_AGE_MS ? 'Just now' : `${formatAge(ageMs)} ago`,
        fix.datum,
      )}
    </AppText>
  </>
);

/** The present fix and its warnings, or why there is none. gnss is the result of useGnss. */
export const GnssReadout = ({ gnss }) => {
  const { status, fix, ageMs } = gnss;
  const isCompact = useIsCompact(MIN_REGULAR_WIDTH);
  if (status === 'denied') {
    return <LocationDeniedNotice />;
  }
  if (status === 'unavailable') {
    return (
      <Notice
        tone="warning"
        icon="crosshairs-off"
        title="No position."
        message="Check that location is turned on in this phone’s settings, and move to open sky."
      />
    );
  }
  const warnings = listGnssWarnings(gnss);
  return (
    <>
      <View style={styles.row}>
        <AccuracyRing
          fix={fix}
          hasWarning={warnings.length > 0}
          isCompact={isCompact}
        />
        <View style={[styles.details, !fix && styles.searching]}>
          {fix ? (
            <FixDetails fix={fix} ageMs={ageMs} isCompact={isCompact} />
          ) : (
            <>
              <AppText variant="bodyStrong">Finding position</AppText>
              <AppText variant="secondary" color="secondaryText">
                Stand under open sky. The first fix can take a minute.
              </AppText>
            </>
          )}
        </View>
      </View>
      {warnings.length > 0 && (
        <Notice tone="warning" message={warnings.join(' ')} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 18,
  },
  details: { flexGrow: 1, gap: 6 },
  searching: { flexBasis: 120 },
  degrees: { fontVariant: ['tabular-nums'] },
});
