import { useAppSelector } from '@windlayer/state';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_ZOOM, MIN_ZOOM } from '../../feature/camera';
import { selectIsFlightOver } from '../../feature/map-selectors';
import { useStyles } from './CameraButtons.styles';
import { FloatingButton } from './FloatingButton';

interface CameraButtonsProps {
  zoom: number;
  isAutomatic: boolean;
  onRecentre(): void;
  onZoom(steps: number): void;
}

export const CameraButtons = memo(function CameraButtons({
  zoom,
  isAutomatic,
  onRecentre,
  onZoom,
}: CameraButtonsProps): ReactElement {
  const styles = useStyles();
  const isFlightOver = useAppSelector(selectIsFlightOver);
  const followIcon = isAutomatic ? 'crosshairs-gps' : 'crosshairs';
  return (
    <>
      <View style={styles.recentre}>
        <FloatingButton
          aria-label={isFlightOver ? 'Show whole track' : 'Follow balloon'}
          accessibilityState={{ selected: isAutomatic }}
          icon={isFlightOver ? 'fit-to-screen-outline' : followIcon}
          fill={isAutomatic ? 'card' : 'panelText'}
          onPress={onRecentre}
        />
      </View>
      <View style={styles.zoom}>
        <FloatingButton
          aria-label="Zoom in"
          icon="plus"
          disabled={zoom >= MAX_ZOOM}
          onPress={() => onZoom(1)}
        />
        <FloatingButton
          aria-label="Zoom out"
          icon="minus"
          disabled={zoom <= MIN_ZOOM}
          onPress={() => onZoom(-1)}
        />
      </View>
    </>
  );
});
