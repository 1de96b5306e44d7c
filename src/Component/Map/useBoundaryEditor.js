import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { buildBoundary, isSamePosition } from '../../Domain/Map/boundary';
import { useFieldValue } from '../../Hooks/useOpenForm';
import { changeField } from '../../Redux/openSurveyThunks';
import { createId } from '../../Utils/ids';
import { showErrorToast } from '../../Utils/toast';

const NO_FLAGS = [];

/**
 * Returns the state and the edits of the geometry field at path. Each edit autosaves and can be
 * undone. A position is { lat, lon, accuracyM, source, datum }.
 */
export const useBoundaryEditor = (path, initialShape) => {
  const dispatch = useDispatch();
  const boundary = useFieldValue(path) ?? null;
  const [history, setHistory] = useState([]);
  const [selectedId, setSelectedId] = useState(null);
  // New flags go before this one, or last if there is none.
  const [nextFlagId, setNextFlagId] = useState(null);
  const { shape = initialShape, flags = NO_FLAGS } = boundary ?? {};
  const selectedIndex = flags.findIndex(flag => flag.id === selectedId);
  const nextFlagIndex = flags.findIndex(flag => flag.id === nextFlagId);
  const insertionIndex = nextFlagIndex < 0 ? flags.length : nextFlagIndex;

  const saveBoundary = (newFlags, newShape = shape) => {
    setHistory([...history, boundary]);
    dispatch(changeField(path, buildBoundary(newShape, newFlags)));
  };

  const addFlag = position => {
    if (isSamePosition(position, flags[insertionIndex - 1])) {
      showErrorToast(`Flag ${insertionIndex} is already here`);
    } else {
      saveBoundary(
        flags.toSpliced(insertionIndex, 0, { id: createId(), ...position }),
      );
    }
  };

  return {
    boundary,
    shape,
    flags,
    selectedIndex,
    insertionIndex,
    canUndo: history.length > 0,
    addFlag,
    selectFlag: flag => setSelectedId(flag?.id ?? null),
    moveSelectedFlag: position => {
      saveBoundary(flags.with(selectedIndex, { id: selectedId, ...position }));
      setSelectedId(null);
    },
    deleteSelectedFlag: () => {
      saveBoundary(flags.toSpliced(selectedIndex, 1));
      setSelectedId(null);
    },
    continueAfterSelectedFlag: () => {
      setNextFlagId(flags[selectedIndex + 1]?.id ?? null);
      setSelectedId(null);
    },
    deleteAllFlags: () => saveBoundary([]),
    changeShape: newShape => saveBoundary(flags, newShape),
    undoEdit: () => {
      dispatch(changeField(path, history.at(-1)));
      setHistory(history.slice(0, -1));
    },
  };
};
