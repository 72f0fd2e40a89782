import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../atoms/AppText/AppText';
import { Icon, type IconName } from '../../atoms/Icon/Icon';
import { useStyles } from './IconNote.styles';

interface IconNoteProps {
  icon: IconName;
  children: string;
}

/** A paragraph on the sheet, led by an icon. */
export function IconNote({ icon, children }: IconNoteProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name={icon} color="balloon" />
      <AppText style={styles.text}>{children}</AppText>
    </View>
  );
}
