import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Button } from '../../../Control/Button';
import { Footer } from '../../../Control/Footer';
import { IconButton } from '../../../Control/IconButton';
import { formatCoordinates } from '../../../Domain/Position/coordinates';
import { describePoint } from '../../../Domain/Position/fixes';
import { joinDetails } from '../../../Utils/format';
import { BoundaryMeasures } from '../Item/BoundaryMeasures';

const SelectedFlag = ({ editor: { flags, selectedIndex, selectFlag } }) => {
  const flag = flags[selectedIndex];
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <AppText selectable variant="bodyStrong">
          {joinDetails(`Flag ${selectedIndex + 1}`, formatCoordinates(flag))}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {describePoint(flag)}
        </AppText>
      </View>
      <IconButton
        icon="close"
        label="Deselect flag"
        onPress={() => selectFlag(null)}
      />
    </View>
  );
};

const PlacementButtons = ({ title, onUseCrosshair, onUseFix }) => (
  <View role="group" aria-label={title} style={styles.placement}>
    <AppText variant="label">{title}</AppText>
    <View style={styles.buttons}>
      <Button
        variant="tonal"
        icon="crosshairs"
        label="Crosshair"
        style={styles.button}
        onPress={onUseCrosshair}
      />
      <Button
        icon="crosshairs-gps"
        label="My position"
        style={styles.button}
        onPress={onUseFix}
      />
    </View>
  </View>
);

/** The live measures or the selected flag, and the buttons that add a flag or move that one. */
export const BoundaryFooter = ({ editor, isReadOnly, ...placementProps }) => {
  const hasSelection = editor.selectedIndex >= 0;
  const measures = (
    <BoundaryMeasures
      shape={editor.shape}
      boundary={editor.boundary}
      style={styles.fill}
    />
  );

  if (isReadOnly) {
    return (
      <Footer>
        {hasSelection ? (
          <SelectedFlag editor={editor} />
        ) : (
          <View style={styles.row}>{measures}</View>
        )}
      </Footer>
    );
  }
  if (hasSelection) {
    return (
      <Footer>
        <SelectedFlag editor={editor} />
        <PlacementButtons
          title={`Move flag ${editor.selectedIndex + 1} to`}
          {...placementProps}
        />
        <View style={styles.buttons}>
          <Button
            variant="danger"
            label="Delete flag"
            style={styles.button}
            onPress={editor.deleteSelectedFlag}
          />
          <Button
            variant="tonal"
            label="Add after it"
            style={styles.button}
            onPress={editor.continueAfterSelectedFlag}
          />
        </View>
      </Footer>
    );
  }
  return (
    <Footer>
      <View style={styles.row}>
        {measures}
        <IconButton
          icon="undo"
          label="Undo"
          color="primary"
          disabled={!editor.canUndo}
          onPress={editor.undoEdit}
        />
      </View>
      <PlacementButtons
        title={`Add flag ${editor.insertionIndex + 1} at`}
        {...placementProps}
      />
    </Footer>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  placement: { gap: 6 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1, paddingHorizontal: 8 },
});
