import { createProjection } from '@windlayer/domain';
import type { MapLine } from '@windlayer/platform';
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { formatPathData } from '../../feature/svg-path';

/** Drawn relative to its first vertex, so that neither a pan nor following rebuilds the path. */
export const LinePath = memo(function LinePath({
  id,
  vertices,
  color,
  width,
  dashLength,
  zoom,
}: MapLine & { zoom: number }): ReactElement {
  const project = createProjection({ centre: vertices[0]!, zoom });
  return (
    <Path
      testID={id}
      d={formatPathData(vertices.map(project))}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dashLength ? [dashLength, dashLength] : undefined}
      strokeLinecap={dashLength ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
});
