import {
  formatClockTime,
  formatElapsedTime,
  getElapsedMs,
} from '@windlayer/domain';
import { selectSession, useAppSelector } from '@windlayer/state';
import { AppText } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useClockSeconds } from '../../feature/useClockSeconds';
import { CaptureButton } from './CaptureButton';
import { useStyles } from './TopRow.styles';

function LocalTime(): ReactElement {
  const seconds = useClockSeconds((now) => now);
  return (
    <AppText variant="figureSmall" numberOfLines={1}>
      {formatClockTime(seconds * 1000)}
    </AppText>
  );
}

function ElapsedTime(): ReactElement {
  const session = useAppSelector(selectSession);
  const seconds = useClockSeconds((now) => getElapsedMs(session, now));
  return (
    <AppText variant="figureSmall" numberOfLines={1}>
      {formatElapsedTime(seconds * 1000)}
    </AppText>
  );
}

export function TopRow(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View accessible style={styles.localTime}>
        <AppText variant="label">Local</AppText>
        <LocalTime />
      </View>
      <CaptureButton />
      <View accessible style={styles.elapsedTime}>
        <AppText variant="label">Elapsed</AppText>
        <ElapsedTime />
      </View>
    </View>
  );
}
