import { NO_VALUE } from '@windlayer/domain';
import {
  selectBinCount,
  selectIsRunning,
  useAppSelector,
} from '@windlayer/state';
import type { TextVariant } from '@windlayer/theme';
import { AppButton, AppText } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNearestReading } from '../../feature/useNearestReading';
import { useStyles } from './Readout.styles';

/** The readout for a band without bins: a dash, and what to do next. */
export function EmptyBand({
  heroVariant,
}: {
  heroVariant: TextVariant;
}): ReactElement {
  const styles = useStyles();
  const hasBins = useAppSelector((state) => selectBinCount(state) > 0);
  const isRunning = useAppSelector(selectIsRunning);
  const { hasPosition, moveCentre } = useNearestReading();
  return (
    <>
      <View style={styles.emptyHero}>
        <AppText variant={heroVariant} tone="secondary">
          {NO_VALUE}
        </AppText>
        {hasBins && <AppText variant="caption">Not flown</AppText>}
      </View>
      <View style={styles.details}>
        {hasBins ? (
          <AppButton
            label={hasPosition ? 'Go to my altitude' : 'Go to nearest wind'}
            fill="card"
            textVariant="buttonSmall"
            onPress={moveCentre}
            style={styles.emptyAction}
          />
        ) : (
          <AppText variant="caption">
            {isRunning
              ? 'Each layer is recorded as you fly through it.'
              : 'Tap Start at launch to record each layer you fly through.'}
          </AppText>
        )}
      </View>
    </>
  );
}
