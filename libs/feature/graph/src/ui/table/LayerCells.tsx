import { formatHeading, NO_VALUE, SPEED_UNIT_LABELS } from '@windlayer/domain';
import { useAppSelector } from '@windlayer/state';
import {
  AppText,
  type AppTextProps,
  Icon,
  UnitToggle,
  useUnits,
} from '@windlayer/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  selectLayerHeadingDeg,
  selectLayerSpeed,
  selectLayerTurnDeg,
} from '../../feature/table/table-selectors';
import { useStyles } from './LayerTable.styles';

interface CellProps {
  altitudeFt: number;
  isMuted: boolean;
}

function getTextProps(isMuted: boolean): AppTextProps {
  return {
    variant: 'cellLight',
    color: isMuted ? 'staleText' : 'panelText',
    numberOfLines: 1,
  };
}

export const HeadingCell = memo(function HeadingCell({
  altitudeFt,
  isMuted,
  isBestLayer,
}: CellProps & { isBestLayer: boolean }): ReactElement {
  const styles = useStyles();
  const headingDeg = useAppSelector((state) =>
    selectLayerHeadingDeg(state, altitudeFt),
  );
  const textProps = getTextProps(isMuted);
  return (
    <View style={styles.headingCell}>
      {headingDeg !== null && (
        <View style={{ transform: [{ rotate: `${headingDeg}deg` }] }}>
          <Icon
            name={isMuted ? 'navigation-outline' : 'navigation'}
            size={19}
            color={isBestLayer ? 'target' : textProps.color}
          />
        </View>
      )}
      <AppText {...textProps}>
        {headingDeg === null ? 'Calm' : formatHeading(headingDeg)}
      </AppText>
    </View>
  );
});

export const TurnCell = memo(function TurnCell({
  altitudeFt,
  isMuted,
}: CellProps): ReactElement {
  const turnDeg = useAppSelector((state) =>
    selectLayerTurnDeg(state, altitudeFt),
  );
  const textProps = getTextProps(isMuted);
  if (turnDeg === null) return <AppText {...textProps}>{NO_VALUE}</AppText>;
  if (turnDeg === 0) return <AppText {...textProps}>0°</AppText>;
  const angle = `${Math.abs(turnDeg)}°`;
  return (
    <AppText
      aria-label={`${angle} ${turnDeg < 0 ? 'left' : 'right'}`}
      {...textProps}
    >
      {`${angle} ${turnDeg < 0 ? 'L' : 'R'}`}
    </AppText>
  );
});

export const SpeedCell = memo(function SpeedCell({
  altitudeFt,
  isMuted,
}: CellProps): ReactElement {
  const styles = useStyles();
  const { speedUnit } = useUnits();
  const { text, barPercent } = useAppSelector(
    (state) => selectLayerSpeed(state, altitudeFt),
    shallowEqual,
  );
  return (
    <UnitToggle
      quantity="speed"
      label={`${text} ${SPEED_UNIT_LABELS[speedUnit]}`}
      variant="cellLight"
      style={styles.speedCell}
    >
      <AppText {...getTextProps(isMuted)}>{text}</AppText>
      <View style={styles.speedBarTrack}>
        <View
          style={[
            styles.speedBar,
            isMuted && styles.staleSpeedBar,
            { width: `${barPercent}%` },
          ]}
        />
      </View>
    </UnitToggle>
  );
});
