import type { ScreenOffset } from '@windlayer/domain';

/** Path data through `points`, to a tenth of a point. Repeated points are omitted. */
export function formatPathData(points: readonly ScreenOffset[]): string {
  const pairs: string[] = [];
  for (const { x, y } of points) {
    const pair = `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
    if (pair !== pairs[pairs.length - 1]) pairs.push(pair);
  }
  return `M${pairs.join('L')}`;
}
