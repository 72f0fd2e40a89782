import type { Bounds } from '@windlayer/domain';
import {
  createAppSelector,
  defaultBoundsChanged,
  useAppDispatch,
  useAppSelector,
} from '@windlayer/state';

const selectDefaultBounds = createAppSelector(
  [
    (state) => state.settings.defaultLowerFt,
    (state) => state.settings.defaultUpperFt,
  ],
  (lowerFt, upperFt): Bounds => ({ lowerFt, upperFt }),
);

export function useDefaultBounds(): [Bounds, (bounds: Bounds) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(selectDefaultBounds),
    (bounds) => dispatch(defaultBoundsChanged(bounds)),
  ];
}
