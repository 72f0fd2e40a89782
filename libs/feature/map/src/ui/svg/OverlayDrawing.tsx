import {
  createProjection,
  getMetresPerPoint,
  type MapCamera,
  type Position,
} from '@windlayer/domain';
import type { MapOverlay } from '@windlayer/platform';
import type { Size } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { formatPathData } from '../../feature/svg-path';
import { LinePath } from './LinePath';
import { OVERSCAN, useStyles } from './OverlayDrawing.styles';
import { RangeRings } from './RangeRings';

interface OverlayDrawingProps {
  overlay: MapOverlay;
  camera: MapCamera;
  viewport: Size;
  ringCentre: Position | null;
}

export function OverlayDrawing({
  overlay: { areas, lines, markers },
  camera,
  viewport,
  ringCentre,
}: OverlayDrawingProps): ReactElement {
  const styles = useStyles();
  const project = createProjection(camera);
  const width = viewport.width + 2 * OVERSCAN;
  const height = viewport.height + 2 * OVERSCAN;

  return (
    <View style={styles.canvas}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        {ringCentre && (
          <RangeRings
            {...project(ringCentre)}
            // Three digits are exact enough, and do not change with every fix.
            metresPerPoint={Number(
              getMetresPerPoint({ ...camera, centre: ringCentre }).toPrecision(
                3,
              ),
            )}
            canvasRadius={Math.hypot(width, height) / 2}
            viewport={viewport}
          />
        )}
        {areas.map(
          ({ id, vertices, color }) =>
            vertices.length > 0 && (
              <Path
                key={id}
                testID={id}
                d={formatPathData(vertices.map(project))}
                fill={color}
              />
            ),
        )}
        {lines.map((line) => {
          if (line.vertices.length < 2) return null;
          const { x, y } = project(line.vertices[0]!);
          // A matrix, because the library converts any other transform to text and parses it.
          return (
            <G key={line.id} transform={[1, 0, 0, 1, x, y]}>
              <LinePath {...line} zoom={camera.zoom} />
            </G>
          );
        })}
      </Svg>
      {markers.map(({ id, position, icon }) => {
        if (!position) return null;
        const { x, y } = project(position);
        const transform = [{ translateX: x }, { translateY: y }];
        return (
          <View key={id} style={[styles.marker, { transform }]}>
            {icon}
          </View>
        );
      })}
    </View>
  );
}
