import { FONT_FAMILIES, useAppTheme } from '@windlayer/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import {
  createTickPath,
  DIAL_RADIUS,
  DIAL_VIEW_BOX,
  getDialPoint,
} from './dial-geometry';
import { useStyles } from './Dial.styles';
import {
  BandArrow,
  OwnHeadingMark,
  SteeringSector,
  TargetMark,
} from './DialMarks';

const MINOR_TICK_PATH = createTickPath(10, 4);
const MAJOR_TICK_PATH = createTickPath(30, 10);
const CARDINAL_POINTS = ['N', 'E', 'S', 'W'];
const CARDINAL_FONT_SIZE = 17;

/** It repeats the figures beside it, so screen readers skip it. It shrinks to fit its cell. */
export function Dial(): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View aria-hidden style={useStyles().cell}>
      <Svg
        width="100%"
        height="100%"
        viewBox={DIAL_VIEW_BOX}
        style={StyleSheet.absoluteFill}
      >
        <Circle r={DIAL_RADIUS} fill={palette.card} />
        <SteeringSector />
        <Path
          d={MINOR_TICK_PATH}
          stroke={palette.panelTextSecondary}
          strokeWidth={1.2}
        />
        <Path
          d={MAJOR_TICK_PATH}
          stroke={palette.panelTextSecondary}
          strokeWidth={2.2}
        />
        {CARDINAL_POINTS.map((letter, index) => {
          const { x, y } = getDialPoint(index * 90, 70);
          return (
            <Text
              key={letter}
              x={x}
              y={y + CARDINAL_FONT_SIZE * 0.35}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.semiBold}
              fontSize={CARDINAL_FONT_SIZE}
              fill={palette.panelText}
            >
              {letter}
            </Text>
          );
        })}
        <BandArrow />
        <TargetMark />
        <OwnHeadingMark />
      </Svg>
    </View>
  );
}
