import {
  MAX_SAMPLE_INTERVAL_S,
  MIN_SAMPLE_INTERVAL_S,
} from '@windlayer/domain';
import { AppButton, Figure, InfoCard } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { useSetting } from '../feature/useSetting';
import { SettingsRow, SettingsSection } from './SettingsSection';
import { useStyles } from './SettingsSection.styles';

export function SampleIntervalSection(): ReactElement {
  const styles = useStyles();
  const [intervalS, setIntervalS] = useSetting('sampleIntervalS');
  return (
    <SettingsSection
      title="Sample interval"
      hint="A shorter interval records more altitudes."
    >
      <SettingsRow>
        <AppButton
          aria-label="Shorter interval"
          icon="minus"
          disabled={intervalS <= MIN_SAMPLE_INTERVAL_S}
          onPress={() => setIntervalS(intervalS - 1)}
          style={styles.rowButton}
        />
        <InfoCard accessible aria-live="polite" style={styles.value}>
          <Figure variant="figureSmall" value={String(intervalS)} unit="s" />
        </InfoCard>
        <AppButton
          aria-label="Longer interval"
          icon="plus"
          disabled={intervalS >= MAX_SAMPLE_INTERVAL_S}
          onPress={() => setIntervalS(intervalS + 1)}
          style={styles.rowButton}
        />
      </SettingsRow>
    </SettingsSection>
  );
}
