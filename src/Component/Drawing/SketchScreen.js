import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../Control/Button';
import { Footer } from '../../Control/Footer';
import { Header } from '../../Control/Header';
import { IconButton } from '../../Control/IconButton';
import { Banner } from '../../Control/Notice';
import { Screen } from '../../Control/Screen';
import { EMPTY_SKETCH, isDrawingFull } from '../../Domain/Drawing/strokes';
import { useFieldValue } from '../../Hooks/useOpenForm';
import { replaceFieldValue } from '../../Redux/captureThunks';
import { changeField } from '../../Redux/openSurveyThunks';
import { SCREEN_MARGIN } from '../../Themes/metrics';
import { SaveErrorBanner } from '../Survey/Page/SaveErrorBanner';
import { DrawingPad } from './Page/DrawingPad';

/** Edits the sketch at route.params.path, and saves after every stroke. */
export const SketchScreen = ({ navigation, route }) => {
  const { path, label } = route.params;
  const dispatch = useDispatch();
  const value = useFieldValue(path);
  const drawing = value?.strokes ? value : EMPTY_SKETCH;
  const { strokes } = drawing;
  const isFull = isDrawingFull(drawing);
  const [undoneStrokes, setUndoneStrokes] = useState([]);

  const saveStrokes = (newStrokes, newUndoneStrokes = []) => {
    setUndoneStrokes(newUndoneStrokes);
    dispatch(
      changeField(
        path,
        newStrokes.length > 0 ? { ...drawing, strokes: newStrokes } : null,
      ),
    );
  };

  return (
    <Screen>
      <Header
        title={label}
        subtitle="Draw with a finger"
        action={
          strokes.length > 0 && {
            icon: 'trash-can-outline',
            label: 'Clear sketch',
            onPress: () =>
              dispatch(
                replaceFieldValue({
                  path,
                  value: null,
                  message: 'Sketch cleared',
                }),
              ),
          }
        }
        onBack={navigation.goBack}
      />
      <SaveErrorBanner />
      {isFull && (
        <Banner
          tone="warning"
          title="This sketch is full."
          message="Undo some lines, or photograph a paper sketch."
        />
      )}
      <DrawingPad
        label="Sketch pad"
        guide="grid"
        drawing={drawing}
        isDisabled={isFull}
        style={styles.pad}
        onChange={saveStrokes}
      />
      <Footer>
        <View style={styles.tools}>
          <IconButton
            icon="undo"
            label="Undo last line"
            color="primary"
            disabled={strokes.length === 0}
            onPress={() =>
              saveStrokes(strokes.slice(0, -1), [
                strokes.at(-1),
                ...undoneStrokes,
              ])
            }
          />
          <IconButton
            icon="redo"
            label="Redo line"
            color="primary"
            disabled={undoneStrokes.length === 0}
            onPress={() =>
              saveStrokes(
                [...strokes, undoneStrokes[0]],
                undoneStrokes.slice(1),
              )
            }
          />
          <Button
            label="Done"
            style={styles.done}
            onPress={() => navigation.goBack()}
          />
        </View>
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  pad: { flex: 1, margin: SCREEN_MARGIN },
  tools: { flexDirection: 'row', gap: 12 },
  done: { flex: 1 },
});
