import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import type { AppState } from '../store/store';

/** Keeps one result. The default cache would keep one for every timestamp it has seen. */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<AppState>();
