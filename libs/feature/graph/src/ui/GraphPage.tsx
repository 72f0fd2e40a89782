import { Panel, Screen, ScreenHeader } from '@windlayer/ui';
import type { ReactElement } from 'react';

interface GraphPageProps {
  onBack(): void;
}

export function GraphPage({ onBack }: GraphPageProps): ReactElement {
  return (
    <Screen>
      <Panel>
        <ScreenHeader title="Wind profile" backSide="left" onBack={onBack} />
      </Panel>
    </Screen>
  );
}
