import { formatBinCount, formatClockTime } from '@windlayer/domain';
import {
  selectBinCount,
  useAppSelector,
  useReadingAge,
} from '@windlayer/state';
import { AppText } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './BottomRow.styles';

function CaptureTime({ capturedAt }: { capturedAt: number }): ReactElement {
  const age = useReadingAge(capturedAt);
  return (
    <AppText variant="caption" color={age.isStale ? 'caution' : undefined}>
      Captured {formatClockTime(capturedAt)}
      {age.isStale && ` · ${age.text}`}
    </AppText>
  );
}

function BinCount(): ReactElement {
  const styles = useStyles();
  return (
    <AppText variant="caption" style={styles.binCount}>
      {formatBinCount(useAppSelector(selectBinCount))}
    </AppText>
  );
}

export function Footer(): ReactElement {
  const styles = useStyles();
  const capturedAt = useAppSelector((state) => state.query?.bin?.capturedAt);
  return (
    <View style={styles.footer}>
      {capturedAt !== undefined && <CaptureTime capturedAt={capturedAt} />}
      <BinCount />
    </View>
  );
}
