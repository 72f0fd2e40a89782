import {
  formatAge,
  formatAltitudeWithUnit,
  formatHeading,
  getAgeMs,
  type Layer,
} from '@windlayer/domain';
import {
  type QuerySnapshot,
  selectReferenceTime,
  useAppSelector,
} from '@windlayer/state';
import { AppText, UnitToggle, useUnits } from '@windlayer/ui';
import type { ReactElement } from 'react';

function LayerNote({
  side,
  layer,
}: {
  side: string;
  layer: Layer;
}): ReactElement {
  const altitude = formatAltitudeWithUnit(layer.altitudeFt, useUnits().altUnit);
  const age = useAppSelector((state) =>
    formatAge(getAgeMs(layer.capturedAt, selectReferenceTime(state))),
  );
  const text = `${side} limit ${formatHeading(layer.headingDeg)} at ${altitude} · ${age}`;
  return (
    <UnitToggle quantity="altitude" variant="caption" label={text}>
      <AppText variant="caption" color="caution">
        {text}
      </AppText>
    </UnitToggle>
  );
}

export function SteeringLimitNote({
  kind,
  steeringLimit,
}: QuerySnapshot): ReactElement | null {
  if (!steeringLimit) return null;
  if (steeringLimit === 'all')
    return (
      <AppText variant="caption" color="caution">
        All directions
      </AppText>
    );
  return (
    <LayerNote
      side={kind === 'hdgMin' ? 'Left' : 'Right'}
      layer={steeringLimit}
    />
  );
}
