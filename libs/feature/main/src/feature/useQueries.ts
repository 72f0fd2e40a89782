import {
  crossesNorth,
  type QueryKind,
  runQuery,
  type SteeringLimits,
} from '@windlayer/domain';
import {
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

/** Across north, the lowest and highest raw heading are both about north. */
function getSteeringLimit(
  kind: QueryKind,
  limits: SteeringLimits | null,
): QuerySnapshot['steeringLimit'] {
  if (
    (kind !== 'hdgMin' && kind !== 'hdgMax') ||
    !limits ||
    !crossesNorth(limits)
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
        steeringLimit: getSteeringLimit(kind, selectSteeringLimits(state)),
      }),
    );
  }

  return { activeKind, answerQuery };
}
