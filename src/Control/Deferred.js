import { useDeferredValue } from 'react';

/** Renders children after the screen's first frame. For the part of a long screen that is below the fold. */
export const Deferred = ({ children }) =>
  useDeferredValue(true, false) && children;
