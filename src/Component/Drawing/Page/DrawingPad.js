import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { addStroke, extendStroke } from '../../../Domain/Drawing/strokes';
import { fitSize } from '../../../Domain/Media/zoom';
import { useDisableSwipeBack } from '../../../Hooks/useDisableSwipeBack';
import { DrawingView } from '../Item/DrawingView';

/** Fits drawing in the area that style gives it, and calls onChange(strokes) as each stroke ends. */
export const DrawingPad = ({
  drawing,
  isDisabled,
  style,
  onChange,
  ...viewProps
}) => {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const size = fitSize(drawing, frame);
  // Several touch events can arrive between two renders, so the ref holds the latest stroke.
  const strokeRef = useRef([]);
  const [activeStroke, setActiveStroke] = useState([]);
  useDisableSwipeBack();

  const setStroke = stroke => {
    strokeRef.current = stroke;
    setActiveStroke(stroke);
  };

  const addPoint = ({ x, y }) => {
    const scale = drawing.width / size.width;
    setStroke(extendStroke(strokeRef.current, [x * scale, y * scale], drawing));
  };

  const endStroke = () => {
    if (strokeRef.current.length > 0) {
      onChange(addStroke(drawing.strokes, strokeRef.current));
    }
    setStroke([]);
  };

  const gesture = usePanGesture({
    enabled: !isDisabled,
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: endStroke,
  });

  return (
    <View style={style} onLayout={event => setFrame(event.nativeEvent.layout)}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <DrawingView
              {...viewProps}
              drawing={drawing}
              activeStroke={activeStroke}
              style={size}
            />
          </View>
        </GestureDetector>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
