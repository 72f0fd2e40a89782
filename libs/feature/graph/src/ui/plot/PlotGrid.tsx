import { selectBounds, useAppSelector } from '@windlayer/state';
import { useAppTheme } from '@windlayer/theme';
import { memo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import type { Projection } from '../../feature/plot/projection';
import type { Tick } from '../../feature/plot/ticks';
import { PlotCanvas } from './PlotCanvas';

interface PlotGridProps {
  projection: Projection;
  altitudeTicks: Tick[];
  valueTicks: Tick[];
}

/** The shaded bounds and the grid lines. */
export const PlotGrid = memo(function PlotGrid({
  projection,
  altitudeTicks,
  valueTicks,
}: PlotGridProps): ReactElement {
  const { palette } = useAppTheme();
  const { lowerFt, upperFt } = useAppSelector(selectBounds);
  const { left, right, top, bottom } = projection.edges;
  const boundsTop = Math.max(top, projection.getY(upperFt));
  const boundsBottom = Math.min(bottom, projection.getY(lowerFt));
  const gridLines = [
    ...altitudeTicks.map(({ offset }) => `M${left} ${offset}H${right}`),
    ...valueTicks.map(({ offset }) => `M${offset} ${top}V${bottom}`),
  ];
  return (
    <PlotCanvas size={projection}>
      {boundsTop < boundsBottom && (
        <Rect
          testID="plot-bounds"
          x={left}
          y={boundsTop}
          width={right - left}
          height={boundsBottom - boundsTop}
          fill={palette.steering}
          fillOpacity={0.45}
        />
      )}
      <Path
        d={gridLines.join('')}
        fill="none"
        stroke={palette.stale}
        strokeOpacity={0.4}
      />
    </PlotCanvas>
  );
});
