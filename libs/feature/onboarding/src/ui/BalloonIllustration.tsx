import { useAppTheme } from '@windlayer/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

/** From the highest layer to the lowest. */
const WIND_ARROWS = [
  { path: 'M190 34h68m-10-8l10 8-10 8', opacity: 1 },
  { path: 'M198 90h42m-10-8l10 8-10 8', opacity: 0.75 },
  { path: 'M14 146h-58m10-8l-10 8 10 8', opacity: 0.75 },
  { path: 'M48 192h-38m10-8l-10 8 10 8', opacity: 0.45 },
];

/** The balloon of the app's icon between winds of opposite directions. It fills its parent. */
export function BalloonIllustration(): ReactElement {
  const { isNight, palette } = useAppTheme();
  const darkGoreColor = isNight ? palette.rangeDefault : palette.ink;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-70 -20 340 240">
        <G
          fill="none"
          stroke={palette.accent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {WIND_ARROWS.map(({ path, opacity }) => (
            <Path key={path} d={path} strokeOpacity={opacity} />
          ))}
        </G>
        <Path
          d="M88 160l4 19M112 160l-4 19"
          stroke={palette.panelText}
          strokeWidth={3}
        />
        <Rect
          x={86}
          y={176}
          width={28}
          height={22}
          rx={5}
          fill={palette.panelText}
        />
        <Path
          d="M100 2C58 2 28 32 28 70c0 38 37 64 57 92h30c20-28 57-54 57-92 0-38-30-68-72-68z"
          fill={darkGoreColor}
        />
        <Path
          d="M100 2C68 2 43 38 43 80c0 32 27 58 43 82h28c16-24 43-50 43-82 0-42-25-78-57-78z"
          fill={palette.balloon}
        />
        <Path
          d="M100 2C81 2 66 38 66 80c0 32 14 60 25 82h18c11-22 25-50 25-82 0-42-15-78-34-78z"
          fill={palette.white}
        />
        <Path
          d="M100 2c-7 0-13 38-13 80 0 32 4 60 9 80h8c5-20 9-48 9-80 0-42-6-80-13-80z"
          fill={darkGoreColor}
        />
      </Svg>
    </View>
  );
}
