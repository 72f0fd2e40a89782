import {
  altitudeUnitToggled,
  selectAltitudeUnit,
  selectSpeedUnit,
  speedUnitToggled,
  useAppDispatch,
  useAppSelector,
} from '@windlayer/state';
import { type Units, UnitsContext } from '@windlayer/ui';
import { type ReactElement, type ReactNode, useMemo } from 'react';

/** Each page has its own, so that a unit switch does not render hidden pages. */
export function UnitsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const altUnit = useAppSelector(selectAltitudeUnit);
  const speedUnit = useAppSelector(selectSpeedUnit);
  const units = useMemo<Units>(
    () => ({
      altUnit,
      speedUnit,
      toggleAltitudeUnit: () => dispatch(altitudeUnitToggled()),
      toggleSpeedUnit: () => dispatch(speedUnitToggled()),
    }),
    [altUnit, speedUnit, dispatch],
  );
  return <UnitsContext value={units}>{children}</UnitsContext>;
}
