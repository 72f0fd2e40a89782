import { AppText, Icon, type IconName, SurfaceContext } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useStyles } from './StatusSlot.styles';

interface BannerProps {
  icon: IconName;
  message: string;
  actionLabel: string;
  onAction(): void;
}

/** The whole banner is the button, for gloves. */
export function Banner({
  icon,
  message,
  actionLabel,
  onAction,
}: BannerProps): ReactElement {
  const styles = useStyles();
  return (
    <SurfaceContext value="light">
      <Pressable
        role="button"
        aria-label={`${message} ${actionLabel}`}
        aria-live="polite"
        onPress={onAction}
        style={({ pressed }) => [
          styles.slot,
          styles.banner,
          pressed && styles.pressed,
        ]}
      >
        <Icon name={icon} size={22} />
        <AppText variant="banner" style={styles.bannerMessage}>
          {message}
        </AppText>
        <AppText variant="banner" style={styles.bannerAction}>
          {actionLabel}
        </AppText>
      </Pressable>
    </SurfaceContext>
  );
}
