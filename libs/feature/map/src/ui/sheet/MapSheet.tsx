import type { MapStyle } from '@windlayer/domain';
import {
  selectExportProgress,
  selectHasTrack,
  selectIsRunning,
  selectTarget,
  settingsChanged,
  useAppDispatch,
  useAppSelector,
  useRuntime,
} from '@windlayer/state';
import {
  AppButton,
  ExportButton,
  type Segment,
  SegmentedControl,
  Sheet,
} from '@windlayer/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  selectIsFlightOver,
  selectMapStyle,
} from '../../feature/map-selectors';
import { FlightSummaryCard } from './FlightSummaryCard';
import { useStyles } from './MapSheet.styles';
import { NoTargetCard } from './NoTargetCard';
import { TargetCard } from './TargetCard';

const MAP_STYLES: Segment<MapStyle>[] = [
  { value: 'standard', label: 'Standard' },
  { value: 'satellite', label: 'Satellite' },
];

interface MapSheetProps {
  hasMap: boolean;
  isAiming: boolean;
  onTargetPress(): void;
}

export const MapSheet = memo(function MapSheet({
  hasMap,
  isAiming,
  onTargetPress,
}: MapSheetProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { exporter } = useRuntime();
  const mapStyle = useAppSelector(selectMapStyle);
  const hasTrack = useAppSelector(selectHasTrack);
  const isFlightOver = useAppSelector(selectIsFlightOver);
  const hasTarget = useAppSelector(selectTarget) !== null;
  const exportProgress = useAppSelector(selectExportProgress);
  const canSetTarget = useAppSelector(selectIsRunning) && hasMap;
  const targetAction = hasTarget ? 'Move target' : 'Set target';

  return (
    <Sheet>
      {canSetTarget && (hasTarget ? <TargetCard /> : <NoTargetCard />)}
      {isFlightOver && <FlightSummaryCard />}
      <SegmentedControl
        label="Map style"
        segments={MAP_STYLES}
        value={mapStyle}
        onChange={(value) => dispatch(settingsChanged({ mapStyle: value }))}
      />
      <View style={styles.actions}>
        {canSetTarget && (
          <AppButton
            label={isAiming ? 'Target here' : targetAction}
            icon={isAiming ? 'check' : 'bullseye'}
            fill={isAiming ? 'selected' : 'control'}
            style={styles.action}
            onPress={onTargetPress}
          />
        )}
        <ExportButton
          label="Export GPX"
          progress={exportProgress}
          fill={isFlightOver ? 'selected' : 'control'}
          disabled={!hasTrack}
          style={styles.action}
          onPress={() => void exporter.exportFlight()}
        />
      </View>
    </Sheet>
  );
});
