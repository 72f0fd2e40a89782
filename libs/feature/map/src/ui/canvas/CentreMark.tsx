import { useAppTheme } from '@windlayer/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStyles } from './CentreMark.styles';

const MARK_SIZE = 64;
const CROSS_PATH = 'M-28 0H-8M8 0H28M0 -28V-8M0 8V28';

/** Where the target button puts the target. Its outline shows on any basemap. */
export function CentreMark(): ReactElement {
  const { metrics, palette } = useAppTheme();
  const size = MARK_SIZE * metrics.scale;
  return (
    <View style={useStyles().container}>
      <View accessible role="img" aria-label="Map centre">
        <Svg
          width={size}
          height={size}
          viewBox={`${-MARK_SIZE / 2} ${-MARK_SIZE / 2} ${MARK_SIZE} ${MARK_SIZE}`}
          strokeLinecap="round"
        >
          <Path d={CROSS_PATH} stroke={palette.card} strokeWidth={7} />
          <Path d={CROSS_PATH} stroke={palette.target} strokeWidth={3} />
        </Svg>
      </View>
    </View>
  );
}
