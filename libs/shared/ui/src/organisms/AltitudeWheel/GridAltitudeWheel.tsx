import { includeSelectedAltitude, PICKER_GRIDS_FT } from '@windlayer/domain';
import type { ReactElement } from 'react';
import { useUnits } from '../../context/units-context';
import { AltitudeWheel, type AltitudeWheelProps } from './AltitudeWheel';

/** A wheel in steps of 50 ft or 10 m, from 0 to 20,000 ft. */
export function GridAltitudeWheel(
  props: Omit<AltitudeWheelProps, 'altitudesFt' | 'listAllAltitudesFt'>,
): ReactElement {
  const { altUnit } = useUnits();
  const altitudesFt = includeSelectedAltitude(
    PICKER_GRIDS_FT[altUnit],
    props.selectedFt,
    altUnit,
  );
  return <AltitudeWheel altitudesFt={altitudesFt} {...props} />;
}
