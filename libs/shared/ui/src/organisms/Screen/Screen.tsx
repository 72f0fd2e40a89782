import { useAppTheme } from '@windlayer/theme';
import type { ReactElement } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SurfaceContext } from '../../context/surface-context';
import { useStyles } from './Screen.styles';

type SectionProps = Pick<ViewProps, 'children' | 'style'>;

/** A full screen in the panel's colour. It holds a Panel above a Sheet. */
export function Screen({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().screen, style]} {...viewProps} />;
}

/** The pale upper part. It takes the height that the sheet leaves. */
export function Panel({ style, children }: SectionProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + useAppTheme().metrics.gap;
  return (
    <View style={[styles.column, styles.panel, { paddingTop }, style]}>
      {children}
    </View>
  );
}

/** The navy lower part. It scrolls when its content does not fit. */
export function Sheet({ style, children }: SectionProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(
    useSafeAreaInsets().bottom,
    useAppTheme().metrics.gap,
  );
  return (
    <SurfaceContext value="sheet">
      <View style={[styles.sheet, { paddingBottom }, style]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.sheetContent]}
        >
          {children}
        </ScrollView>
      </View>
    </SurfaceContext>
  );
}
