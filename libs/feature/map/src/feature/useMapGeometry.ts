import {
  getDistanceM,
  getMetresPerPoint,
  type MapCamera,
  type Position,
  type Sector,
} from '@windlayer/domain';
import {
  type AppState,
  selectFreshSector,
  selectSample,
  selectSector,
  selectTarget,
  selectVelocity,
  useAppSelector,
} from '@windlayer/state';
import type { Size } from '@windlayer/ui';
import {
  selectLastPosition,
  selectTrackHistory,
  selectTrackTail,
} from './map-selectors';
import { getCourseLine, getSectorOutline } from './steering-geometry';

const NO_VERTICES: readonly Position[] = [];
/** The sector's radius as a fraction of the viewport's height. */
const SECTOR_HEIGHT_FRACTION = 0.44;
/** The sector reaches at least this multiple of the target's distance. */
const SECTOR_TARGET_FACTOR = 1.15;

export interface MapGeometry {
  trackHistory: readonly Position[];
  trackTail: readonly Position[];
  sector: readonly Position[];
  freshSector: readonly Position[];
  courseLine: readonly Position[];
  targetLine: readonly Position[];
  launch: Position | null;
  target: Position | null;
  /** `null` without a current fix. */
  balloon: Position | null;
  /** Stands in for `balloon` after a Stop or a loss of signal. */
  lastKnownPosition: Position | null;
}

// Without a current fix no sector is drawn, so no layer has to be computed.
const selectLiveSector = (state: AppState): Sector | null =>
  selectSample(state) && selectSector(state);
const selectLiveFreshSector = (state: AppState): Sector | null =>
  selectSample(state) && selectFreshSector(state);

export function useMapGeometry(camera: MapCamera, viewport: Size): MapGeometry {
  const trackHistory = useAppSelector(selectTrackHistory);
  const trackTail = useAppSelector(selectTrackTail);
  const balloon = useAppSelector(selectSample);
  const lastPosition = useAppSelector(selectLastPosition);
  const velocity = useAppSelector(selectVelocity);
  const target = useAppSelector(selectTarget);
  const sector = useAppSelector(selectLiveSector);
  const freshSector = useAppSelector(selectLiveFreshSector);

  const sectorRadiusM = Math.max(
    viewport.height * SECTOR_HEIGHT_FRACTION * getMetresPerPoint(camera),
    balloon && target
      ? getDistanceM(balloon, target) * SECTOR_TARGET_FACTOR
      : 0,
  );
  const getOutline = (directions: Sector | null): readonly Position[] =>
    balloon && directions
      ? getSectorOutline(balloon, directions, sectorRadiusM)
      : NO_VERTICES;

  return {
    trackHistory,
    trackTail,
    sector: getOutline(sector),
    freshSector: getOutline(freshSector),
    courseLine:
      balloon && velocity ? getCourseLine(balloon, velocity) : NO_VERTICES,
    targetLine: balloon && target ? [balloon, target] : NO_VERTICES,
    launch: trackHistory[0] ?? trackTail[0] ?? null,
    target,
    balloon,
    lastKnownPosition: balloon ? null : lastPosition,
  };
}
