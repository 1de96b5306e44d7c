import { useNavigation } from '@react-navigation/native';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Badge } from '../../../Control/Badge';
import { Button } from '../../../Control/Button';
import { Card } from '../../../Control/Card';
import { IconButton } from '../../../Control/IconButton';
import { IconTile } from '../../../Control/IconTile';
import { listAttributes } from '../../../Domain/Map/attributes';
import { formatBoundary } from '../../../Domain/Map/boundary';
import { describeCourse } from '../../../Domain/Map/distances';
import { formatCoordinates } from '../../../Domain/Position/coordinates';
import { formatAccuracy } from '../../../Domain/Position/fixes';
import { SURVEY_STATUSES } from '../../../Domain/Survey/statuses';
import { mapEndpoints } from '../../../Redux/Endpoints/mapEndpoints';
import { formatCount, formatNumber, joinDetails } from '../../../Utils/format';
import { LayerSwatch } from '../Item/LayerSwatch';

const MAX_ATTRIBUTES_SCREEN_SHARE = 0.25;

const Detail = ({ children }) => (
  <AppText selectable variant="secondary" color="secondaryText">
    {children}
  </AppText>
);

const MarkerDetails = ({ marker, position }) => {
  const navigation = useNavigation();
  const { name, summary, status, surveyId, boundary } = marker;
  const { currentData: point } = mapEndpoints.findPoint.useQuery(marker.id, {
    skip: Boolean(boundary),
  });
  return (
    <>
      <View>
        <View style={styles.row}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
            {joinDetails(name, boundary ? formatBoundary(boundary) : summary)}
          </AppText>
          <Badge {...SURVEY_STATUSES[status]} />
        </View>
        <Detail>
          {joinDetails(
            formatCoordinates(marker),
            point?.accuracyM && formatAccuracy(point.accuracyM),
            boundary && formatCount(boundary.flags.length, 'flag'),
          )}
        </Detail>
        {position && <Detail>{describeCourse(position, marker)}</Detail>}
      </View>
      <Button
        label="Open survey"
        onPress={() => navigation.navigate('Survey', { surveyId })}
      />
    </>
  );
};

const FeatureDetails = ({ overlay, properties, onClose }) => {
  const maxHeight = useWindowDimensions().height * MAX_ATTRIBUTES_SCREEN_SHARE;
  const attributes = listAttributes(properties);
  return (
    <>
      <View style={[styles.row, styles.featureHeading]}>
        <LayerSwatch color={overlay.color} isOutlined={overlay.isOutlined} />
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
          {overlay.name}
        </AppText>
        <IconButton icon="close" label="Close attributes" onPress={onClose} />
      </View>
      <ScrollView
        style={{ maxHeight }}
        contentContainerStyle={styles.attributes}
      >
        {attributes.length === 0 && (
          <Detail>This feature has no attributes.</Detail>
        )}
        {attributes.map(({ name, text }) => (
          <View key={name} style={styles.attribute}>
            <AppText
              variant="secondary"
              color="secondaryText"
              style={styles.attributeName}
            >
              {name}
            </AppText>
            <AppText selectable variant="label" style={styles.fill}>
              {text}
            </AppText>
          </View>
        ))}
      </ScrollView>
    </>
  );
};

/** The tapped marker or feature. otherCount more lie under the same tap. position is the user's. */
export const SelectionCard = ({
  target,
  otherCount,
  position,
  onNext,
  onClose,
}) => (
  <Card aria-live="polite" style={styles.card}>
    {target.marker ? (
      <MarkerDetails marker={target.marker} position={position} />
    ) : (
      <FeatureDetails
        overlay={target.overlay}
        properties={target.properties}
        onClose={onClose}
      />
    )}
    {otherCount > 0 && (
      <Button
        variant="text"
        icon="layers-search-outline"
        label={`${formatNumber(otherCount)} more here`}
        style={styles.next}
        onPress={onNext}
      />
    )}
  </Card>
);

export const EmptyMapCard = ({ onImport }) => (
  <Card style={styles.card}>
    <View style={styles.row}>
      <IconTile icon="map-marker-outline" />
      <View style={styles.fill}>
        <AppText variant="bodyStrong">Nothing on the map yet</AppText>
        <Detail>Points and boundaries from your surveys appear here.</Detail>
      </View>
    </View>
    <Button
      variant="tonal"
      icon="layers-plus"
      label="Import layer"
      onPress={onImport}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 12, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  featureHeading: { marginVertical: -10, marginRight: -12 },
  attributes: { gap: 6 },
  attribute: { flexDirection: 'row', gap: 12 },
  attributeName: { width: '42%' },
  next: { marginVertical: -12 },
});
