import { formatDistance, formatHeading } from '@windlayer/domain';
import {
  selectTargetGuidance,
  useAppSelector,
  useRuntime,
} from '@windlayer/state';
import { AppButton, AppText, InfoCard, useUnits } from '@windlayer/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { selectSignalProblem } from '../../feature/map-selectors';
import { describePresentHeading } from '../../feature/target-text';
import { BestLayerLines } from './BestLayerLines';
import { useStyles } from './TargetCard.styles';

const ClearButton = memo(function ClearButton(): ReactElement {
  const { capture } = useRuntime();
  return (
    <AppButton
      aria-label="Clear target"
      icon="close"
      fill="none"
      style={useStyles().clearButton}
      onPress={() => capture.setTarget(null)}
    />
  );
});

function StatusLines({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <>
      <AppText role="heading" variant="figure">
        {title}
      </AppText>
      <AppText variant="caption">{message}</AppText>
    </>
  );
}

/** Describes and never commands: the app knows nothing of terrain or airspace. */
export function TargetCard(): ReactElement {
  const styles = useStyles();
  const { speedUnit } = useUnits();
  const guidance = useAppSelector(selectTargetGuidance);
  const signalProblem = useAppSelector(selectSignalProblem);
  const isOutOfReach =
    guidance?.status === 'outOfReach' || guidance?.status === 'passed';

  return (
    <InfoCard>
      <View style={styles.header}>
        <AppText
          variant="label"
          color={isOutOfReach ? 'caution' : 'targetOnSheet'}
        >
          {isOutOfReach ? 'Out of reach' : 'Target'}
        </AppText>
        {guidance && (
          <AppText variant="figureSmall">
            {`${formatDistance(guidance.distanceM, speedUnit)} · ${formatHeading(guidance.bearingDeg)}`}
          </AppText>
        )}
      </View>
      {signalProblem && (
        <StatusLines
          title={signalProblem}
          message="Distance and best wind return with the next fix."
        />
      )}
      {guidance?.status === 'noLayers' && (
        <StatusLines
          title="No layers yet"
          message="No wind is measured inside your bounds."
        />
      )}
      {guidance?.status === 'passed' && (
        <StatusLines
          title="Target passed or upwind"
          message="Every layer inside your bounds leads away."
        />
      )}
      {guidance?.bestLayer && guidance.status !== 'passed' && (
        <BestLayerLines guidance={guidance} bestLayer={guidance.bestLayer} />
      )}
      {guidance && (
        <AppText variant="caption">
          {describePresentHeading(guidance, speedUnit)}
        </AppText>
      )}
      <ClearButton />
    </InfoCard>
  );
}
