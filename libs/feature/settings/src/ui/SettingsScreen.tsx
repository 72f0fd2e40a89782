import {
  AppText,
  Panel,
  SafetyNotes,
  Screen,
  ScreenHeader,
  Sheet,
} from '@windlayer/ui';
import type { ReactElement } from 'react';
import { BackgroundAccessSection } from './BackgroundAccessSection';
import { DefaultBoundsSection } from './DefaultBoundsSection';
import { DisplaySection } from './DisplaySection';
import { SampleIntervalSection } from './SampleIntervalSection';
import { useStyles } from './SettingsScreen.styles';
import { SettingsSection } from './SettingsSection';

interface SettingsScreenProps {
  appVersion: string;
  onBack(): void;
}

export function SettingsScreen({
  appVersion,
  onBack,
}: SettingsScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen>
      <Panel style={styles.panel}>
        <ScreenHeader title="Settings" backSide="left" onBack={onBack} />
      </Panel>
      <Sheet style={styles.sheet}>
        <DisplaySection />
        <DefaultBoundsSection />
        <SampleIntervalSection />
        <BackgroundAccessSection />
        <SettingsSection title="Safety and battery">
          <SafetyNotes />
        </SettingsSection>
        <AppText variant="caption" style={styles.version}>
          Windlayer {appVersion}
        </AppText>
      </Sheet>
    </Screen>
  );
}
