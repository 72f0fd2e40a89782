import {
  AppButton,
  Panel,
  Screen,
  Sheet,
  GridAltitudeWheel,
} from '@windlayer/ui';
import type { ReactElement } from 'react';
export function MainPage(p: {
  onOpenGraph(): void;
  onOpenMap(): void;
  onOpenSettings(): void;
}): ReactElement {
  return (
    <Screen>
      <Panel />
      <Sheet>
        <GridAltitudeWheel
          label="Altitude"
          selectedFt={1000}
          onSelect={() => false}
        />
        <AppButton label="Graph" icon="map" onPress={p.onOpenGraph} />
        <AppButton label="Map" onPress={p.onOpenMap} />
        <AppButton label="Settings" onPress={p.onOpenSettings} />
      </Sheet>
    </Screen>
  );
}
