import { selectHasTrack, useAppSelector } from '@windlayer/state';
import { AppText } from '@windlayer/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { selectSignalProblem } from '../../feature/map-selectors';
import { FloatingButton } from './FloatingButton';
import { useStyles } from './MapHeader.styles';

interface MapHeaderProps {
  hasMap: boolean;
  isAiming: boolean;
  onBack(): void;
}

/** The back button, and a badge with the most urgent fact about the map. */
export const MapHeader = memo(function MapHeader({
  hasMap,
  isAiming,
  onBack,
}: MapHeaderProps): ReactElement {
  const styles = useStyles();
  const signalProblem = useAppSelector(selectSignalProblem);
  const hasTrack = useAppSelector(selectHasTrack);
  const trackStatus = hasMap && !hasTrack ? 'No track yet' : null;
  const status =
    signalProblem ?? (isAiming ? 'Drag the map to aim' : trackStatus);
  return (
    <>
      <View style={styles.back}>
        <FloatingButton
          aria-label="Back to Main"
          icon="chevron-left"
          onPress={onBack}
        />
      </View>
      {status && (
        <View
          aria-live="polite"
          style={[styles.badge, signalProblem !== null && styles.cautionBadge]}
        >
          <AppText
            variant="buttonSmall"
            color={signalProblem ? 'ink' : 'panelText'}
          >
            {status}
          </AppText>
        </View>
      )}
    </>
  );
});
