import {
  formatDistance,
  METRES_PER_NAUTICAL_MILE,
  type ScreenOffset,
  type SpeedUnit,
} from '@windlayer/domain';
import type { Size } from '@windlayer/ui';
import { range } from 'd3-array';

/** The shortest round distance, 1, 2 or 5 × 10^n km or NM, of at least `minStepM`. */
export function getRingStepM(minStepM: number, unit: SpeedUnit): number {
  const unitM = unit === 'kn' ? METRES_PER_NAUTICAL_MILE : 1000;
  const decadeM = unitM * 10 ** Math.floor(Math.log10(minStepM / unitM));
  const factor = [1, 2, 5].find((value) => value * decadeM >= minStepM) ?? 10;
  return factor * decadeM;
}

/** The one-based numbers of the rings within `radius` of a point `distance` from their centre. */
export function getRingNumbers(
  spacing: number,
  distance: number,
  radius: number,
): number[] {
  const firstNumber = Math.max(1, Math.ceil((distance - radius) / spacing));
  return range(firstNumber, (distance + radius) / spacing);
}

/** The labels lie on a ray to the middle of a side of the viewport, where no button is. */
export function getRingLabelOffset(
  centre: ScreenOffset,
  radius: number,
  { width }: Size,
): ScreenOffset {
  const sideX = centre.x < -width / 4 ? width / 2 : -width / 2;
  const angle = Math.atan2(-centre.y, sideX - centre.x);
  return {
    x: centre.x + radius * Math.cos(angle),
    y: centre.y + radius * Math.sin(angle),
  };
}

/** "2 km" or "0.5 NM": a round distance needs no trailing zeros. */
export function formatRingDistance(distanceM: number, unit: SpeedUnit): string {
  return formatDistance(distanceM, unit).replace(/[\d.]+/, (digits) =>
    String(Number(digits)),
  );
}
