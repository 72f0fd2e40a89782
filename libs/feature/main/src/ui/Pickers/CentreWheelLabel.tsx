import { formatAltitudeWithUnit } from '@windlayer/domain';
import { selectTargetGuidance, useAppSelector } from '@windlayer/state';
import { AppText, UnitToggle, useUnits } from '@windlayer/ui';
import type { ReactElement } from 'react';

/** With a target, its best altitude replaces the plain label. */
export function CentreWheelLabel(): ReactElement {
  const { altUnit } = useUnits();
  const status = useAppSelector((state) => selectTargetGuidance(state)?.status);
  const bestAltitudeFt = useAppSelector(
    (state) => selectTargetGuidance(state)?.bestLayer?.altitudeFt,
  );
  if (bestAltitudeFt === undefined)
    return <AppText variant="label">Altitude</AppText>;
  if (status === 'passed')
    return (
      <AppText variant="label" color="targetOnSheet">
        Target upwind
      </AppText>
    );

  const text = `${status === 'reachable' ? 'Best' : 'Closest'} ${formatAltitudeWithUnit(bestAltitudeFt, altUnit)}`;
  return (
    <UnitToggle
      quantity="altitude"
      variant="label"
      label={`Wind to the target: ${text}`}
    >
      <AppText variant="label" color="targetOnSheet">
        {text}
      </AppText>
    </UnitToggle>
  );
}
