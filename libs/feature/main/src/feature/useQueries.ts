import {
  crossesNorth,
  type QueryKind,
  type QueryResult,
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
function doBinsCrossNorth(
  state: AppState,
  { kind, bin }: QueryResult,
): boolean {
  const oppositeKind = kind === 'hdgMin' ? 'hdgMax' : 'hdgMin';
  const oppositeBin = runQuery(
    selectBinGroups(state),
    oppositeKind,
    selectBounds(state),
  ).bin;
  return (
    bin !== null &&
    oppositeBin !== null &&
    Math.abs(bin.headingDeg - oppositeBin.headingDeg) > 180
  );
}

/** Across north, the lowest and highest raw heading are both about north. */
function getSteeringLimit(
  state: AppState,
  result: QueryResult,
): QuerySnapshot['steeringLimit'] {
  const { kind } = result;
  if (kind !== 'hdgMin' && kind !== 'hdgMax') return null;
  const limits = selectSteeringLimits(state);
  if (!limits || !(crossesNorth(limits) || doBinsCrossNorth(state, result)))
    return null;
  if (limits.kind === 'all') return 'all';
  return kind === 'hdgMin' ? limits.left : limits.right;
}

export function useQueries(): QueriesController {
  const store = useAppStore();
  const activeKind = useAppSelector((state) => state.query?.kind ?? null);

  function answerQuery(kind: QueryKind): void {
    const state = store.getState();
    const result = runQuery(selectBinGroups(state), kind, selectBounds(state));
    const steeringLimit = getSteeringLimit(state, result);
    store.dispatch(queryAnswered({ ...result, steeringLimit }));
  }

  return { activeKind, answerQuery };
}
