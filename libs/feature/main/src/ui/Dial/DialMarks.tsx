import { type Sector } from '@windlayer/domain';
import {
  type AppState,
  selectFreshSector,
  selectSector,
  selectVelocity,
  useAppSelector,
} from '@windlayer/state';
import { useAppTheme } from '@windlayer/theme';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import {
  selectBandAverage,
  selectIsBandStale,
} from '../../feature/readout-selectors';
import { selectTargetBearingDeg } from '../../feature/target-selectors';
import { ARROW_PATH, createSectorPath, getDialPoint } from './dial-geometry';

const MARK_ORBIT_RADIUS = 90;

function useSectorPath(
  selectValue: (state: AppState) => Sector | null,
): string | null {
  const sector = useAppSelector(selectValue);
  return sector && createSectorPath(sector);
}

/** The part that rests only on old layers is fainter. */
export function SteeringSector(): ReactElement {
  const { palette } = useAppTheme();
  const path = useSectorPath(selectSector);
  const freshPath = useSectorPath(selectFreshSector);
  return (
    <>
      {path && (
        <Path
          testID="dial-sector"
          d={path}
          fill={palette.steering}
          fillOpacity={0.45}
        />
      )}
      {freshPath && (
        <Path
          testID="dial-fresh-sector"
          d={freshPath}
          fill={palette.steering}
        />
      )}
    </>
  );
}

/** Hollow when the band's data is old, and absent when it has no direction. */
export function BandArrow(): ReactElement {
  const { palette } = useAppTheme();
  const average = useAppSelector(selectBandAverage);
  const isOld = useAppSelector(selectIsBandStale);
  if (!average || average.isVariable)
    return <Circle r={5} fill={palette.panelTextSecondary} />;
  return (
    <Path
      d={ARROW_PATH}
      transform={`rotate(${average.headingDeg.toFixed(1)})`}
      fill={isOld ? palette.card : palette.panelText}
      stroke={palette.panelText}
      strokeWidth={3}
      strokeLinejoin="round"
    />
  );
}

export function OwnHeadingMark(): ReactElement | null {
  const { palette } = useAppTheme();
  const velocity = useAppSelector(selectVelocity);
  if (!velocity) return null;
  const { x, y } = getDialPoint(velocity.headingDeg, MARK_ORBIT_RADIUS);
  return (
    <Circle
      cx={x}
      cy={y}
      r={7.5}
      fill={palette.balloon}
      stroke={palette.card}
      strokeWidth={2.5}
    />
  );
}

export function TargetMark(): ReactElement | null {
  const { palette } = useAppTheme();
  const bearingDeg = useAppSelector(selectTargetBearingDeg);
  if (bearingDeg === null) return null;
  const { x, y } = getDialPoint(bearingDeg, MARK_ORBIT_RADIUS);
  return (
    <G testID="dial-target">
      <Circle
        cx={x}
        cy={y}
        r={8}
        fill={palette.card}
        stroke={palette.target}
        strokeWidth={3}
      />
      <Circle cx={x} cy={y} r={3} fill={palette.target} />
    </G>
  );
}
