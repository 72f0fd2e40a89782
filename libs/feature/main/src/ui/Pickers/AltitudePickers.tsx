import { areBoundsValid, type Bounds } from '@windlayer/domain';
import {
  boundsChanged,
  selectBounds,
  settingsChanged,
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '@windlayer/state';
import {
  AltitudeWheel,
  type AltitudeWheelProps,
  AppText,
  GridAltitudeWheel,
} from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { selectCentreFt } from '../../feature/readout-selectors';
import { useCapturedAltitudes } from '../../feature/useCapturedAltitudes';
import { CentreWheelLabel } from './CentreWheelLabel';
import { useStyles } from './Pickers.styles';

function BoundWheel({
  boundKey,
  label,
}: {
  boundKey: keyof Bounds;
  label: string;
}): ReactElement {
  const store = useAppStore();
  const selectedFt = useAppSelector((state) => state.settings[boundKey]);

  function trySetBound(altitudeFt: number): boolean {
    const bounds = {
      ...selectBounds(store.getState()),
      [boundKey]: altitudeFt,
    };
    store.dispatch(boundsChanged(bounds));
    return areBoundsValid(bounds);
  }

  return (
    <GridAltitudeWheel
      label={label}
      selectedFt={selectedFt}
      onSelect={trySetBound}
    />
  );
}

function CapturedAltitudeWheel(
  props: Omit<AltitudeWheelProps, 'altitudesFt'>,
): ReactElement {
  return <AltitudeWheel {...props} {...useCapturedAltitudes()} />;
}

function CentreWheel(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedFt = useAppSelector(selectCentreFt);
  const listsCapturedAltitudes = useAppSelector(
    (state) => state.settings.bandSize === 1,
  );
  const Wheel = listsCapturedAltitudes
    ? CapturedAltitudeWheel
    : GridAltitudeWheel;

  function setCentre(centreFt: number): boolean {
    dispatch(settingsChanged({ centreFt }));
    return true;
  }

  return (
    <Wheel
      label="Altitude"
      isPrimary
      selectedFt={selectedFt}
      onSelect={setCentre}
    />
  );
}

export function AltitudePickers(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.wheels}>
      <View style={styles.labels}>
        <AppText variant="label" style={styles.boundLabel}>
          Lower
        </AppText>
        <AppText variant="label" style={styles.boundLabel}>
          Upper
        </AppText>
        <View style={styles.centreLabel}>
          <CentreWheelLabel />
        </View>
      </View>
      <View style={styles.wheelRow}>
        <View style={styles.boundColumn}>
          <BoundWheel boundKey="lowerFt" label="Lower bound" />
        </View>
        <View style={styles.centreColumn}>
          <CentreWheel />
        </View>
        <View style={styles.boundColumn}>
          <BoundWheel boundKey="upperFt" label="Upper bound" />
        </View>
      </View>
    </View>
  );
}
