import { useDeferredValue } from 'react';

/** Renders children, the lower part of a long screen, after that screen's first frame. */
export const Deferred = ({ children }) =>
  useDeferredValue(true, false) && children;
