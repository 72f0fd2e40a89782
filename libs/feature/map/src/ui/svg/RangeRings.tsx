import type { ScreenOffset } from '@windlayer/domain';
import { useAppTheme } from '@windlayer/theme';
import { useUnits, type Size } from '@windlayer/ui';
import { Fragment, memo, type ReactElement } from 'react';
import { Circle, G, Text } from 'react-native-svg';
import {
  formatRingDistance,
  getRingLabelOffset,
  getRingNumbers,
  getRingStepM,
} from '../../feature/range-rings';

/** The width of a label, which is also the least spacing of the rings. */
const LABEL_WIDTH_EM = 4;

/** `x` and `y` locate the centre of the rings. */
interface RangeRingsProps extends ScreenOffset {
  metresPerPoint: number;
  canvasRadius: number;
  viewport: Size;
}

export const RangeRings = memo(function RangeRings({
  x,
  y,
  metresPerPoint,
  canvasRadius,
  viewport,
}: RangeRingsProps): ReactElement {
  const { metrics, palette, typography } = useAppTheme();
  const { speedUnit } = useUnits();
  const { fontFamily, fontSize } = typography.unit;
  const labelWidth = LABEL_WIDTH_EM * fontSize;
  const stepM = getRingStepM(labelWidth * metresPerPoint, speedUnit);
  const spacing = stepM / metresPerPoint;
  const ringNumbers = getRingNumbers(spacing, Math.hypot(x, y), canvasRadius);
  const maxLabelX = (viewport.width - labelWidth) / 2;
  const maxLabelY = viewport.height / 2 - metrics.controlHeight * 1.5;

  return (
    <G>
      {ringNumbers.map((ringNumber) => {
        const radius = ringNumber * spacing;
        const label = getRingLabelOffset({ x, y }, radius, viewport);
        const hasLabel =
          Math.abs(label.x) < maxLabelX && Math.abs(label.y) < maxLabelY;
        return (
          <Fragment key={ringNumber}>
            <Circle
              cx={x}
              cy={y}
              r={radius}
              fill="none"
              stroke={palette.stale}
              strokeOpacity={0.5}
            />
            {hasLabel && (
              <>
                {/* Interrupts the ring behind its label. */}
                <Circle
                  cx={label.x}
                  cy={label.y}
                  r={fontSize}
                  fill={palette.panel}
                />
                <Text
                  x={label.x}
                  y={label.y + fontSize / 3}
                  textAnchor="middle"
                  fontFamily={fontFamily}
                  fontSize={fontSize}
                  fill={palette.panelTextSecondary}
                >
                  {formatRingDistance(ringNumber * stepM, speedUnit)}
                </Text>
              </>
            )}
          </Fragment>
        );
      })}
    </G>
  );
});
