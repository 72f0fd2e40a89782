import type { Size } from '@windlayer/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

interface PlotCanvasProps {
  size: Size;
  children: ReactNode;
}

/** One layer of the drawing. The phone repaints a whole canvas when anything on it changes. */
export function PlotCanvas({ size, children }: PlotCanvasProps): ReactElement {
  return (
    <Svg
      width={size.width}
      height={size.height}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
