import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Returns { data, error, refetch } for a query endpoint. It pauses while another screen covers
 * this one, so an autosave reloads no hidden list, and it keeps its last data while it reloads.
 */
export const useScreenQuery = (endpoint, argument) => {
  const isFocused = useIsFocused();
  const { data, error, refetch } = endpoint.useQuery(argument, {
    skip: !isFocused,
  });
  const [lastData, setLastData] = useState(data);
  if (data !== undefined && data !== lastData) {
    setLastData(data);
  }
  return { data: lastData, error, refetch };
};
