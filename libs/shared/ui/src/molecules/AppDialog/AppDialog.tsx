import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../atoms/AppText/AppText';
import { Icon, type IconName } from '../../atoms/Icon/Icon';
import { SurfaceContext } from '../../context/surface-context';
import { useStyles } from './AppDialog.styles';

interface AppDialogProps {
  icon: IconName;
  title: string;
  message: string;
  /** A tap outside the dialog, or Android's back button. */
  onDismiss(): void;
  /** Buttons, stacked at full width for gloves. They render in a portal, outside the page's contexts. */
  children: ReactNode;
}

/** Shown while it is mounted. */
export function AppDialog({
  icon,
  title,
  message,
  onDismiss,
  children,
}: AppDialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // On iOS Paper nests two views, so a percentage would refer to the dialog itself.
  const maxHeight = 0.94 * (useWindowDimensions().height - top - bottom);
  return (
    <Portal>
      <SurfaceContext value="sheet">
        <Dialog
          visible
          onDismiss={onDismiss}
          style={[styles.dialog, { maxHeight }]}
        >
          <ScrollView
            style={styles.scroller}
            contentContainerStyle={styles.content}
            alwaysBounceVertical={false}
          >
            <View style={styles.iconDisc}>
              <Icon name={icon} size={28} color="balloon" />
            </View>
            <AppText role="heading" variant="title" style={styles.text}>
              {title}
            </AppText>
            <AppText tone="secondary" style={styles.text}>
              {message}
            </AppText>
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </Dialog>
      </SurfaceContext>
    </Portal>
  );
}
