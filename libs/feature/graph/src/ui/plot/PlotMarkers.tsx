import type { AltitudeBin } from '@windlayer/domain';
import { selectVelocity, useAppSelector } from '@windlayer/state';
import { useAppTheme } from '@windlayer/theme';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { selectBalloonAltitudeFt } from '../../feature/balloon-selectors';
import type { Projection } from '../../feature/plot/projection';
import { PlotCanvas } from './PlotCanvas';

const BALLOON_RADIUS = 7;
const SELECTION_RADIUS = 11;

interface PlotMarkersProps {
  projection: Projection;
  selectedBin: AltitudeBin | null;
}

/** The balloon's altitude and wind, and a crosshair on the touched bin. */
export function PlotMarkers({
  projection,
  selectedBin,
}: PlotMarkersProps): ReactElement {
  const { metrics, palette } = useAppTheme();
  const altitudeFt = useAppSelector(selectBalloonAltitudeFt);
  const velocity = useAppSelector(selectVelocity);
  const { left, right, top, bottom } = projection.edges;
  const { getX, getY } = projection;
  return (
    <PlotCanvas size={projection}>
      {altitudeFt !== null && (
        <Path
          testID="present-altitude"
          d={`M${left} ${getY(altitudeFt)}H${right}`}
          stroke={palette.balloonLine}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      )}
      {altitudeFt !== null && velocity && (
        <Circle
          cx={getX(velocity)}
          cy={getY(altitudeFt)}
          r={BALLOON_RADIUS * metrics.scale}
          fill={palette.balloon}
          stroke={palette.card}
          strokeWidth={2}
        />
      )}
      {selectedBin && (
        <>
          <Path
            d={`M${left} ${getY(selectedBin.altitudeFt)}H${right}M${getX(selectedBin)} ${top}V${bottom}`}
            fill="none"
            stroke={palette.panelText}
          />
          <Circle
            cx={getX(selectedBin)}
            cy={getY(selectedBin.altitudeFt)}
            r={SELECTION_RADIUS * metrics.scale}
            fill={palette.card}
            fillOpacity={0.6}
            stroke={palette.panelText}
            strokeWidth={2.5}
          />
        </>
      )}
    </PlotCanvas>
  );
}
