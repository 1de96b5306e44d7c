import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddRow, ListRow } from '../../../Control/ListRow';
import { listFieldShapes } from '../../../Domain/Map/boundary';
import { calculatePositionBounds } from '../../../Domain/Map/bounds';
import { fitCamera, MAX_ZOOM } from '../../../Domain/Map/camera';
import { useMapColors } from '../../../Themes/mapColors';
import { formatCount } from '../../../Utils/format';
import { FieldCard } from '../../Survey/Item/FieldCard';
import { NotRecorded } from '../../Survey/Item/ReadOnlyValue';
import { BoundaryShape } from '../View/BoundaryShape';
import { BoundaryMeasures } from './BoundaryMeasures';

const SKETCH_HEIGHT = 200;
const FIT_OPTIONS = {
  padding: { top: 28, right: 28, bottom: 28, left: 28 },
  maxZoom: MAX_ZOOM,
};
const START_LABELS = { polygon: 'Flag an area', line: 'Flag a line' };

const BoundarySketch = ({ boundary }) => {
  const backgroundColor = useMapColors().land;
  const [width, setWidth] = useState(0);
  const viewport = useMemo(() => {
    const size = { width, height: SKETCH_HEIGHT };
    return {
      ...fitCamera(calculatePositionBounds(boundary.flags), size, FIT_OPTIONS),
      ...size,
    };
  }, [boundary, width]);
  return (
    <View
      aria-hidden
      style={[styles.sketch, { backgroundColor }]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <BoundaryShape viewport={viewport} boundary={boundary} />}
    </View>
  );
};

export const GeometryItem = ({
  field,
  path,
  value: boundary,
  isReadOnly,
  hasError,
}) => {
  const navigation = useNavigation();
  const shapes = listFieldShapes(field);
  const openMap = shape =>
    navigation.navigate('Boundary', {
      path,
      label: field.label,
      shapes,
      shape,
    });
  const cardProps = { field, isReadOnly, hasError };

  if (!boundary) {
    return (
      <FieldCard {...cardProps}>
        {isReadOnly ? (
          <NotRecorded style={styles.inset} />
        ) : (
          shapes.map(shape => (
            <AddRow
              key={shape}
              label={START_LABELS[shape]}
              onPress={() => openMap(shape)}
            />
          ))
        )}
      </FieldCard>
    );
  }
  return (
    <FieldCard
      {...cardProps}
      detail={formatCount(boundary.flags.length, 'flag')}
    >
      <BoundarySketch boundary={boundary} />
      <BoundaryMeasures
        shape={boundary.shape}
        boundary={boundary}
        style={styles.inset}
      />
      <ListRow
        icon="map-outline"
        title={isReadOnly ? 'View on the map' : 'Edit flags'}
        color="primary"
        onPress={() => openMap(boundary.shape)}
      />
    </FieldCard>
  );
};

const styles = StyleSheet.create({
  sketch: { height: SKETCH_HEIGHT, overflow: 'hidden' },
  inset: { paddingHorizontal: 16, paddingVertical: 12 },
});
