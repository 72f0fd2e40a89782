import {
  formatAltitude,
  formatSpeed,
  SPEED_UNIT_LABELS,
} from '@windlayer/domain';
import type { ReactElement } from 'react';
import { Figure, type FigureStyleProps } from '../../atoms/Figure/Figure';
import { UnitToggle } from '../../atoms/UnitToggle/UnitToggle';
import { useUnits } from '../../context/units-context';

interface UnitFigureProps extends FigureStyleProps {
  quantity: 'altitude' | 'speed';
  value: string;
  unit: string;
}

function UnitFigure({
  quantity,
  variant = 'figure',
  ...figureProps
}: UnitFigureProps): ReactElement {
  return (
    <UnitToggle
      quantity={quantity}
      label={`${figureProps.value} ${figureProps.unit}`}
      variant={variant}
      style={{ alignItems: 'center' }}
    >
      <Figure variant={variant} {...figureProps} />
    </UnitToggle>
  );
}

/** An altitude in the chosen unit. A tap switches the unit. */
export function AltitudeFigure({
  altitudeFt,
  ...styleProps
}: FigureStyleProps & { altitudeFt: number }): ReactElement {
  const { altUnit } = useUnits();
  return (
    <UnitFigure
      quantity="altitude"
      value={formatAltitude(altitudeFt, altUnit)}
      unit={altUnit}
      {...styleProps}
    />
  );
}

/** A speed in the chosen unit. A tap switches the unit. */
export function SpeedFigure({
  speedMps,
  ...styleProps
}: FigureStyleProps & { speedMps: number }): ReactElement {
  const { speedUnit } = useUnits();
  return (
    <UnitFigure
      quantity="speed"
      value={formatSpeed(speedMps, speedUnit)}
      unit={SPEED_UNIT_LABELS[speedUnit]}
      {...styleProps}
    />
  );
}
