import { StyleSheet, View } from 'react-native';
import { Button } from '../../../Control/Button';
import { Notice } from '../../../Control/Notice';
import { formatCount } from '../../../Utils/format';
import { AVERAGED_FIX_COUNT, useFixAveraging } from '../useFixAveraging';

/** The buttons of the GNSS panel. currentFix is null while there is nothing to record. */
export const RecordControls = ({ currentFix, onRecord, onEnterManually }) => {
  const { fixCount, startAveraging, finishAveraging, cancelAveraging } =
    useFixAveraging(currentFix, onRecord);

  if (fixCount > 0) {
    return (
      <>
        <Notice
          icon="timer-sand"
          title={`Averaging, ${fixCount} of ${AVERAGED_FIX_COUNT}.`}
          message="Stand still."
          progress={fixCount / AVERAGED_FIX_COUNT}
        />
        <Button
          variant="tonal"
          label={`Record ${formatCount(fixCount, 'fix', 'fixes')} now`}
          onPress={() => finishAveraging()}
        />
        <Button variant="text" label="Cancel" onPress={cancelAveraging} />
      </>
    );
  }
  return (
    <>
      <Button
        icon="crosshairs-gps"
        label="Record point"
        isDisabled={!currentFix}
        onPress={() => onRecord(currentFix)}
      />
      <View style={styles.row}>
        <Button
          variant="text"
          label={`Average ${AVERAGED_FIX_COUNT} fixes`}
          isDisabled={!currentFix}
          style={styles.button}
          onPress={startAveraging}
        />
        <Button
          variant="text"
          label="Enter coordinates"
          style={styles.button}
          onPress={onEnterManually}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
