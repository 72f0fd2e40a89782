import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../atoms/AppText/AppText';
import { Icon, type IconName } from '../../atoms/Icon/Icon';
import { useStyles } from './EmptyState.styles';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What the pilot can do next. */
  message: string;
}

export function EmptyState({
  icon,
  title,
  message,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Icon name={icon} size={56} tone="secondary" />
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="secondary" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}
