import {
  selectBinGroups,
  selectReferenceTime,
  useAppSelector,
} from '@windlayer/state';
import { useAppTheme } from '@windlayer/theme';
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { type AgeClass, getPointPaths } from '../../feature/plot/point-paths';
import type { Projection } from '../../feature/plot/projection';
import { DOT_STYLES } from './dot-styles';
import { PlotCanvas } from './PlotCanvas';

interface DotPathProps {
  ageClass: AgeClass;
  path: string;
}

const DotPath = memo(function DotPath({
  ageClass,
  path,
}: DotPathProps): ReactElement {
  const { metrics, palette } = useAppTheme();
  const { color, diameter } = DOT_STYLES[ageClass];
  return (
    <Path
      testID={`${ageClass}-points`}
      d={path}
      fill="none"
      stroke={palette[color]}
      strokeWidth={diameter * metrics.scale}
      strokeLinecap="round"
    />
  );
});

/** Stale points are the most and change the least, so they have a canvas of their own. */
export const PlotPoints = memo(function PlotPoints({
  projection,
}: {
  projection: Projection;
}): ReactElement {
  const allPaths = getPointPaths(
    useAppSelector(selectBinGroups),
    projection,
    useAppSelector(selectReferenceTime),
  );
  const renderPaths = (ageClass: AgeClass): ReactElement[] =>
    allPaths
      .filter((paths) => paths[ageClass] !== '')
      .map((paths) => (
        <DotPath
          key={paths.baseFt}
          ageClass={ageClass}
          path={paths[ageClass]}
        />
      ));
  return (
    <>
      <PlotCanvas size={projection}>{renderPaths('stale')}</PlotCanvas>
      <PlotCanvas size={projection}>
        {renderPaths('recent')}
        {renderPaths('fresh')}
      </PlotCanvas>
    </>
  );
});
