import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../atoms/AppText/AppText';
import { Icon, type IconName } from '../../atoms/Icon/Icon';
import { SurfaceContext } from '../../context/surface-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from './MessageBar.styles';

interface MessageBarProps {
  icon?: IconName;
  title: string;
  message: string;
  /** Buttons after the text. */
  children?: ReactNode;
}

/** A toast or snackbar that floats over the bottom of the sheet. */
export function MessageBar({
  icon,
  title,
  message,
  children,
}: MessageBarProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(`${title} ${message}`);
  return (
    <SurfaceContext value="light">
      <View style={styles.column}>
        <View testID="message-bar" style={styles.bar}>
          {icon && <Icon name={icon} />}
          <View
            accessible
            role="alert"

            style={styles.text}
          >
            <AppText variant="button">{title}</AppText>
            <AppText variant="caption" tone="primary">
              {message}
            </AppText>
          </View>
          {children}
        </View>
      </View>
    </SurfaceContext>
  );
}
