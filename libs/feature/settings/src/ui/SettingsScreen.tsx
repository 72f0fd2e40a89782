import { Panel, Screen, ScreenHeader } from '@windlayer/ui';
import type { ReactElement } from 'react';

interface SettingsScreenProps {
  appVersion: string;
  onBack(): void;
}

export function SettingsScreen({ onBack }: SettingsScreenProps): ReactElement {
  return (
    <Screen>
      <Panel>
        <ScreenHeader title="Settings" backSide="left" onBack={onBack} />
      </Panel>
    </Screen>
  );
}
