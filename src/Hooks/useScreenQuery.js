import { useFocusEffect } from '@react-navigation/native';
import { lruMemoize } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import isEqual from 'fast-deep-equal';
import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

/** Returns a function that returns its argument, or its previous result if isSame(previous, argument). */
const createStabilizer = (isSame, initialValue) => {
  const stabilizeValue = lruMemoize(value => value, {
    resultEqualityCheck: isSame,
  });
  stabilizeValue(initialValue);
  return stabilizeValue;
};

const isSameOrUnloaded = (previousData, data) =>
  data === undefined || isEqual(previousData, data);

/**
 * Returns { data, error, refetch } for a query endpoint. It pauses while another screen covers
 * this one, so an autosave reloads no hidden list, and it keeps its last data while it reloads.
 * Unlike useQuery, it re-renders only when data or error changes, not with focus or request status.
 * initialData, if given, is the data until the first load ends.
 */
export const useScreenQuery = (endpoint, argument, initialData) => {
  const dispatch = useDispatch();
  const [stabilizeArgument] = useState(() => createStabilizer(isEqual));
  const [stabilizeData] = useState(() =>
    createStabilizer(isSameOrUnloaded, initialData),
  );
  const stableArgument = stabilizeArgument(argument);
  const selectResult = useMemo(
    () => endpoint.select(stableArgument),
    [endpoint, stableArgument],
  );

  useFocusEffect(
    useCallback(
      () =>
        stableArgument === skipToken
          ? undefined
          : dispatch(endpoint.initiate(stableArgument)).unsubscribe,
      [dispatch, endpoint, stableArgument],
    ),
  );

  return {
    data: useSelector(state => stabilizeData(selectResult(state).data)),
    error: useSelector(state => selectResult(state).error),
    refetch: () =>
      dispatch(
        endpoint.initiate(stableArgument, {
          subscribe: false,
          forceRefetch: true,
        }),
      ),
  };
};
