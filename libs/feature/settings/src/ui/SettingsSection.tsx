import { AppText } from '@windlayer/ui';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './SettingsSection.styles';

interface SettingsSectionProps {
  title: string;
  /** Shown under the controls. */
  hint?: string;
  children: ReactNode;
}

export function SettingsSection({
  title,
  hint,
  children,
}: SettingsSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {children}
      {hint && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

/** Controls side by side. */
export function SettingsRow({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}
