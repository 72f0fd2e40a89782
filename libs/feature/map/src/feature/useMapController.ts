import type { Position } from '@windlayer/domain';
import {
  selectIsRunning,
  useAppSelector,
  useIsVisible,
  useRuntime,
} from '@windlayer/state';
import type { Size } from '@windlayer/ui';
import { useLayoutEffect } from 'react';
import { type MapCameraController, useMapCamera } from './useMapCamera';
import { useStableCallback } from './useStableCallback';

export interface MapController extends MapCameraController {
  /** The centre mark shows, and `pressTargetButton` takes its position. */
  isAiming: boolean;
  /** Has no effect unless capture runs. */
  setTarget(position: Position): void;
  /** Starts aiming, or ends it by setting the target at the map's centre. */
  pressTargetButton(): void;
}

export function useMapController(viewport: Size): MapController {
  const runtime = useRuntime();
  const isVisible = useIsVisible();
  const isRunning = useAppSelector(selectIsRunning);
  const cameraController = useMapCamera(viewport);
  const { camera, isAutomatic } = cameraController;
  const isAiming = isRunning && !isAutomatic;

  useLayoutEffect(() => {
    if (isVisible) runtime.loadPolyline();
  }, [isVisible, runtime]);

  const setTarget = useStableCallback((position: Position) => {
    if (isRunning) runtime.capture.setTarget(position);
  });
  const pressTargetButton = useStableCallback(() => {
    if (isAiming && camera) {
      setTarget({ lat: camera.centre.lat, lon: camera.centre.lon });
      cameraController.startAutomaticMode();
    } else {
      cameraController.startManualMode();
    }
  });

  return { ...cameraController, isAiming, setTarget, pressTargetButton };
}
