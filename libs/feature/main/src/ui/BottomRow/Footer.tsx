import {
  formatAgeAgo,
  formatBinCount,
  formatClockTime,
  getAgeMs,
  isStale,
} from '@windlayer/domain';
import {
  selectBinCount,
  selectReferenceTime,
  useAppSelector,
} from '@windlayer/state';
import { AppText } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './BottomRow.styles';

function CaptureTime({ capturedAt }: { capturedAt: number }): ReactElement {
  const staleAge = useAppSelector((state) => {
    const ageMs = getAgeMs(capturedAt, selectReferenceTime(state));
    return isStale(ageMs) ? formatAgeAgo(ageMs) : null;
  });
  return (
    <AppText variant="caption" color={staleAge ? 'caution' : undefined}>
      Captured {formatClockTime(capturedAt)}
      {staleAge && ` · ${staleAge}`}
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
