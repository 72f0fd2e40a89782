import {
  selectBinCount,
  selectFreshSector,
  selectSteeringLimits,
  useAppSelector,
} from '@windlayer/state';
import { AppText, InfoCard } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LimitCard } from './LimitCard';
import { useStyles } from './sheet-cards.styles';

interface LimitsMessageProps {
  title: string;
  detail: string;
}

function LimitsMessage({ title, detail }: LimitsMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <InfoCard accessible style={styles.card}>
      <AppText variant="figureSmall">{title}</AppText>
      <AppText variant="unit">{detail}</AppText>
    </InfoCard>
  );
}

export function SteeringLimitsRow(): ReactElement {
  const styles = useStyles();
  const limits = useAppSelector(selectSteeringLimits);
  const areAllDirectionsFresh = useAppSelector(
    (state) => selectFreshSector(state)?.sweepDeg === 360,
  );
  const hasBins = useAppSelector((state) => selectBinCount(state) > 0);
  return (
    <View style={styles.row}>
      {limits?.kind === 'sector' && (
        <>
          <LimitCard label="Furthest left" layer={limits.left} />
          <LimitCard label="Furthest right" layer={limits.right} />
        </>
      )}
      {limits?.kind === 'all' && (
        <LimitsMessage
          title="All directions"
          detail={
            areAllDirectionsFresh
              ? 'Combining layers reaches any heading.'
              : 'This rests on layers over 15 min old.'
          }
        />
      )}
      {!limits && hasBins && (
        <LimitsMessage
          title="No layers inside the bounds"
          detail="Widen the bounds to see steering limits."
        />
      )}
      {!hasBins && (
        <LimitsMessage
          title="No steering limits yet"
          detail="They appear with the first layer you fly."
        />
      )}
    </View>
  );
}
