import type { TrackMapView } from '@windlayer/platform';
import { Panel, Screen, ScreenHeader } from '@windlayer/ui';
import type { ReactElement } from 'react';

interface MapPageProps {
  TrackMapView: TrackMapView | null;
  onBack(): void;
}

export function MapPage({ onBack }: MapPageProps): ReactElement {
  return (
    <Screen>
      <Panel>
        <ScreenHeader title="Map" backSide="left" onBack={onBack} />
      </Panel>
    </Screen>
  );
}
