import {
  type BinGroups,
  type Bounds,
  crossesNorth,
  type QueryKind,
  runQuery,
} from '@windlayer/domain';
import {
  type AppState,
  queryAnswered,
  type QuerySnapshot,
  selectBinGroups,
  selectBounds,
  selectSteeringLimits,
  useAppSelector,
  useAppStore,
} from '@windlayer/state';

interface QueriesController {
  activeKind: QueryKind | null;
  answerQuery(kind: QueryKind): void;
}

/** Raw headings over half a circle apart lie on either side of north. */
function doBinsCrossNorth(groups: BinGroups, bounds: Bounds): boolean {
  const lowestDeg = runQuery(groups, 'hdgMin', bounds).bin?.headingDeg ?? 0;
  const highestDeg = runQuery(groups, 'hdgMax', bounds).bin?.headingDeg ?? 0;
  return highestDeg - lowestDeg > 180;
}

/** Across north, the lowest and highest raw heading are both about north. */
function getSteeringLimit(
  state: AppState,
  kind: QueryKind,
): QuerySnapshot['steeringLimit'] {
  const limits = selectSteeringLimits(state);
  if ((kind !== 'hdgMin' && kind !== 'hdgMax') || !limits) return null;
  if (
    !crossesNorth(limits) &&
    !doBinsCrossNorth(selectBinGroups(state), selectBounds(state))
  )
    return null;
  if (limits.kind === 'all') return 'all';
  return kind === 'hdgMin' ? limits.left : limits.right;
}

export function useQueries(): QueriesController {
  const store = useAppStore();
  const activeKind = useAppSelector((state) => state.query?.kind ?? null);

  function answerQuery(kind: QueryKind): void {
    const state = store.getState();
    store.dispatch(
      queryAnswered({
        ...runQuery(selectBinGroups(state), kind, selectBounds(state)),
        steeringLimit: getSteeringLimit(state, kind),
      }),
    );
  }

  return { activeKind, answerQuery };
}
