import {
  type AltitudeUnit,
  SPEED_UNIT_LABELS,
  type SpeedUnit,
  type ThemePreference,
} from '@windlayer/domain';
import { type Segment, SegmentedControl } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { useSetting } from '../feature/useSetting';
import { SettingsRow, SettingsSection } from './SettingsSection';
import { useStyles } from './SettingsSection.styles';

const THEMES: Segment<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'day', label: 'Day' },
  { value: 'night', label: 'Night' },
];

const ALTITUDE_UNITS: Segment<AltitudeUnit>[] = [
  { value: 'ft', label: 'Feet' },
  { value: 'm', label: 'Metres' },
];

const SPEED_UNITS: Segment<SpeedUnit>[] = [
  { value: 'kmh', label: SPEED_UNIT_LABELS.kmh },
  { value: 'kn', label: 'Knots' },
];

export function DisplaySection(): ReactElement {
  const styles = useStyles();
  const [theme, setTheme] = useSetting('theme');
  const [altUnit, setAltUnit] = useSetting('altUnit');
  const [speedUnit, setSpeedUnit] = useSetting('speedUnit');
  return (
    <>
      <SettingsSection title="Theme">
        <SegmentedControl
          label="Theme"
          segments={THEMES}
          value={theme}
          onChange={setTheme}
        />
      </SettingsSection>
      <SettingsSection title="Units">
        <SettingsRow>
          <SegmentedControl
            label="Altitude unit"
            segments={ALTITUDE_UNITS}
            value={altUnit}
            onChange={setAltUnit}
            style={styles.wide}
          />
          <SegmentedControl
            label="Speed unit"
            segments={SPEED_UNITS}
            value={speedUnit}
            onChange={setSpeedUnit}
            style={styles.wide}
          />
        </SettingsRow>
      </SettingsSection>
    </>
  );
}
