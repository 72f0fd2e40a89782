import type { MapCamera } from '@windlayer/domain';
import { selectSession, selectTarget, useAppSelector } from '@windlayer/state';
import type { Size } from '@windlayer/ui';
import { useMemo, useState } from 'react';
import { clampZoom, getFittingCamera, getFollowZoom } from './camera';
import { selectFinishedTrack, selectLastPosition } from './map-selectors';
import { useStableCallback } from './useStableCallback';

/** A pan can change the zoom by a rounding error. */
const ZOOM_TOLERANCE = 0.01;

interface CameraChoice {
  /** The flight and its state. A choice is reset when either changes. */
  sessionKey: string;
  /** Where the pilot has moved the map. It replaces the automatic camera. */
  manualCamera?: MapCamera;
  /** The pilot's zoom, which also applies while following. */
  zoom?: number;
}

export interface MapCameraController {
  /** `null` while there is nothing to show. */
  camera: MapCamera | null;
  /** The camera follows the balloon, or fits the track after the flight. */
  isAutomatic: boolean;
  startManualMode(): void;
  startAutomaticMode(): void;
  /** Has no effect in automatic mode: a fling may end after the pilot has recentred. */
  moveCamera(camera: MapCamera): void;
  changeZoom(steps: number): void;
}

export function useMapCamera(viewport: Size): MapCameraController {
  const { id, state } = useAppSelector(selectSession);
  const target = useAppSelector(selectTarget);
  const centre = useAppSelector(selectLastPosition) ?? target;
  const finishedTrack = useAppSelector(selectFinishedTrack);

  const sessionKey = `${id} ${state}`;
  const [choice, setChoice] = useState<CameraChoice>({ sessionKey });
  if (choice.sessionKey !== sessionKey) setChoice({ sessionKey });

  const fittingCamera = useMemo(
    () =>
      finishedTrack.length > 0
        ? getFittingCamera(finishedTrack, viewport)
        : null,
    [finishedTrack, viewport],
  );
  const followingCamera = useMemo(
    () =>
      centre && {
        centre,
        zoom: choice.zoom ?? getFollowZoom(centre, target, viewport),
      },
    [centre, choice.zoom, target, viewport],
  );
  const fixedCamera = choice.manualCamera ?? fittingCamera;
  const camera = fixedCamera ?? followingCamera;

  return {
    camera,
    isAutomatic: !choice.manualCamera,
    startManualMode: useStableCallback(() => {
      if (camera) setChoice({ ...choice, manualCamera: camera });
    }),
    startAutomaticMode: useStableCallback(() =>
      setChoice({ sessionKey, zoom: choice.zoom }),
    ),
    moveCamera: useStableCallback((manualCamera: MapCamera) =>
      setChoice((previous) => {
        if (!previous.manualCamera) return previous;
        const zoomChange = manualCamera.zoom - previous.manualCamera.zoom;
        const isPinch = Math.abs(zoomChange) > ZOOM_TOLERANCE;
        const zoom = isPinch ? manualCamera.zoom : previous.zoom;
        return { ...previous, manualCamera, zoom };
      }),
    ),
    changeZoom: useStableCallback((steps: number) => {
      if (!camera) return;
      const zoom = clampZoom(camera.zoom + steps);
      const manualCamera = fixedCamera ? { ...fixedCamera, zoom } : undefined;
      setChoice({ sessionKey, manualCamera, zoom });
    }),
  };
}
