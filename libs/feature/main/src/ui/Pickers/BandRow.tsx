import { BAND_SIZES, hasDefaultBounds } from '@windlayer/domain';
import {
  boundsReset,
  settingsChanged,
  useAppDispatch,
  useAppSelector,
} from '@windlayer/state';
import { AppButton, SegmentedControl, useUnits } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './Pickers.styles';

export function BandRow(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { altUnit } = useUnits();

  const bandSize = useAppSelector((state) => state.settings.bandSize);
  const isDefaultRange = useAppSelector((state) =>
    hasDefaultBounds(state.settings),
  );
  return (
    <View style={styles.bandRow}>
      <SegmentedControl
        label="Band"
        caption="Band"
        segments={BAND_SIZES.map((size) => ({
          value: size,
          label: String(size),
          accessibilityLabel: `Band ${size} ${altUnit}`,
        }))}
        value={bandSize}
        onChange={(size) => dispatch(settingsChanged({ bandSize: size }))}
        style={styles.band}
      />
      <AppButton
        label="Range"
        aria-label={
          isDefaultRange ? 'Range: default bounds' : 'Range: custom bounds'
        }
        accessibilityHint="Resets the bounds to their defaults"
        icon={isDefaultRange ? 'arrow-expand-vertical' : 'restore'}
        fill={isDefaultRange ? 'rangeDefault' : 'caution'}
        onPress={() => dispatch(boundsReset())}
        style={styles.range}
      />
    </View>
  );
}
