import { AppButton, AppText, Icon, InfoCard } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  type BackgroundAccessStatus,
  useBackgroundAccess,
} from '../feature/useBackgroundAccess';
import { useStyles } from './BackgroundAccessSection.styles';
import { SettingsSection } from './SettingsSection';

const STATUS_TEXTS: Record<
  BackgroundAccessStatus,
  { title: string; detail: string }
> = {
  always: {
    title: 'Allowed all the time',
    detail: 'With BG-ON, capture continues with the screen off.',
  },
  granted: {
    title: 'Only while using the app',
    detail: 'Capture pauses when the screen is off.',
  },
  approximate: {
    title: 'Approximate location only',
    detail: 'Turn on precise location in system settings.',
  },
  denied: {
    title: 'Location not allowed',
    detail: 'Windlayer cannot capture wind without it.',
  },
  blocked: {
    title: 'Location not allowed',
    detail: 'Allow it in system settings.',
  },
  servicesOff: {
    title: 'Location is switched off',
    detail: 'Switch it on in system settings.',
  },
};

export function BackgroundAccessSection(): ReactElement {
  const styles = useStyles();
  const { status, canRequest, requestPermission, openSystemSettings } =
    useBackgroundAccess();
  const { title, detail } = STATUS_TEXTS[status];
  return (
    <SettingsSection title="Background location">
      <InfoCard accessible aria-live="polite" style={styles.status}>
        {status === 'always' ? (
          <Icon name="check-circle-outline" />
        ) : (
          <Icon name="map-marker-alert-outline" color="caution" />
        )}
        <View style={styles.statusText}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
      </InfoCard>
      {canRequest && (
        <AppButton
          label="Allow background location"
          fill="selected"
          onPress={requestPermission}
        />
      )}
      <AppButton
        label="Open system settings"
        icon="open-in-new"
        onPress={openSystemSettings}
      />
    </SettingsSection>
  );
}
