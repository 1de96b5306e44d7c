import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../Control/AppText';
import { Icon } from '../../../Control/Icon';
import { IconButton } from '../../../Control/IconButton';
import { MenuSheet } from '../../../Control/MenuSheet';
import { Notice } from '../../../Control/Notice';
import { formatCoordinates } from '../../../Domain/Position/coordinates';
import { describePoint, isAccuracyPoor } from '../../../Domain/Position/fixes';
import { POOR_ACCURACY_MESSAGE } from '../../../Domain/Position/status';
import { useFormSelector } from '../../../Hooks/useOpenForm';
import { replaceFieldValue } from '../../../Redux/captureThunks';
import { formatDayAndTime } from '../../../Utils/format';
import { createId } from '../../../Utils/ids';
import { NotRecorded } from '../../Survey/Item/ReadOnlyValue';
import { createDraft } from '../Page/CoordinateForm';
import { PointSheet } from '../Page/PointSheet';
import { CaptureButton } from './CaptureButton';

// A larger longitude would break between two digits.
const MAX_COORDINATE_FONT_SCALE = 1.6;

const PointSummary = ({ point, children }) => (
  <>
    <View style={styles.row}>
      <Icon name="map-marker-outline" color="primary" />
      <View style={styles.texts}>
        <AppText
          selectable
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_COORDINATE_FONT_SCALE}
        >
          {formatCoordinates(point)}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {describePoint(point)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatDayAndTime(point.capturedAt)}
        </AppText>
      </View>
      {children}
    </View>
    {isAccuracyPoor(point) && (
      <Notice tone="warning" message={POOR_ACCURACY_MESSAGE} />
    )}
  </>
);

export const PointItem = ({ field, path, value, isReadOnly, hasError }) => {
  const dispatch = useDispatch();
  const point = useFormSelector(form => form.context.points?.[value]);
  const [openSheet, setOpenSheet] = useState(null);
  const [draft, setDraft] = useState(null);

  if (isReadOnly) {
    return point ? <PointSummary point={point} /> : <NotRecorded />;
  }

  // Each recording is a new record, so that Undo can restore the one before.
  const savePoint = newPoint => {
    const id = createId();
    const attachments = [{ ...newPoint, type: 'point', id }];
    const message = 'Point replaced';
    dispatch(replaceFieldValue({ path, value: id, attachments, message }));
    setDraft(null);
  };

  const menuItems = [
    {
      icon: 'crosshairs-gps',
      label: 'Replace point',
      description: 'Record it again, or enter coordinates',
      onPress: () => setOpenSheet('point'),
    },
    {
      icon: 'trash-can-outline',
      label: 'Remove point',
      isDestructive: true,
      onPress: () =>
        dispatch(
          replaceFieldValue({ path, value: null, message: 'Point removed' }),
        ),
    },
  ];

  return (
    <>
      {point ? (
        <PointSummary point={point}>
          <IconButton
            icon="pencil-outline"
            label={`Change point: ${field.label}`}
            style={styles.menuButton}
            onPress={() => setOpenSheet('menu')}
          />
        </PointSummary>
      ) : (
        <CaptureButton
          field={field}
          icon="crosshairs-gps"
          label="Add point"
          hasError={hasError}
          onPress={() => setOpenSheet('point')}
        />
      )}
      {openSheet === 'menu' && (
        <MenuSheet
          title={field.label}
          items={menuItems}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'point' && (
        <PointSheet
          title={field.label}
          draft={draft ?? createDraft(point)}
          onChangeDraft={setDraft}
          onSave={savePoint}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
  menuButton: { marginRight: -12 },
});
