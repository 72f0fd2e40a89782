import { bisectLeft, range } from 'd3-array';
import { type BinGroups, listBins } from '../bins/bin-groups';
import {
  type AltitudeUnit,
  convertToFeet,
  getDisplayAltitude,
  roundToInteger,
} from '../units/units';
import { MAX_BOUND_FT } from './bounds';

const PICKER_STEPS: Record<AltitudeUnit, number> = { ft: 50, m: 10 };

/** The nearest multiple of the picker's step, in whole feet. */
export function snapToPickerGrid(
  altitudeFt: number,
  unit: AltitudeUnit,
): number {
  const stepFt = convertToFeet(PICKER_STEPS[unit], unit);
  return roundToInteger(Math.round(altitudeFt / stepFt) * stepFt);
}

function createGrid(unit: AltitudeUnit): number[] {
  const steps = range(
    0,
    getDisplayAltitude(MAX_BOUND_FT, unit),
    PICKER_STEPS[unit],
  );
  return [
    ...steps.map((value) => Math.round(convertToFeet(value, unit))),
    MAX_BOUND_FT,
  ];
}

/** The altitudes that a picker steps through, in whole feet, ascending. */
export const PICKER_GRIDS_FT: Record<AltitudeUnit, readonly number[]> = {
  ft: createGrid('ft'),
  m: createGrid('m'),
};

/** One captured altitude for each whole `unit` that has bins, ascending. */
export function listCapturedAltitudesFt(
  groups: BinGroups,
  unit: AltitudeUnit,
): number[] {
  const altitudesFt: number[] = [];
  let previousDisplayAltitude: number | null = null;
  for (const { altitudeFt } of listBins(groups)) {
    const displayAltitude = getDisplayAltitude(altitudeFt, unit);
    if (displayAltitude !== previousDisplayAltitude)
      altitudesFt.push(altitudeFt);
    previousDisplayAltitude = displayAltitude;
  }
  return altitudesFt;
}

/**
 * Inserts `selectedFt` into `altitudesFt`, replacing a row that displays the
 * same number. A unit switch therefore never changes the stored value.
 */
export function includeSelectedAltitude(
  altitudesFt: readonly number[],
  selectedFt: number,
  unit: AltitudeUnit,
): number[] {
  const selected = getDisplayAltitude(selectedFt, unit);
  const isDistinct = (altitudeFt: number): boolean =>
    getDisplayAltitude(altitudeFt, unit) !== selected;
  const index = bisectLeft(altitudesFt, selectedFt);
  const startIndex = Math.max(0, index - 1);
  return altitudesFt
    .slice(0, startIndex)
    .concat(
      altitudesFt.slice(startIndex, index).filter(isDistinct),
      selectedFt,
      altitudesFt.slice(index, index + 1).filter(isDistinct),
      altitudesFt.slice(index + 1),
    );
}
