import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
} from 'react';
import { Provider } from 'react-redux';
import type { AppStore } from '../store/store';
import { useAppStore } from './hooks';

const VisibilityContext = createContext(true);

/** `false` on a hidden page and in the background. Timers and animations must stop then. */
export function useIsVisible(): boolean {
  return useContext(VisibilityContext);
}

function createSnapshotStore(store: AppStore): AppStore {
  const snapshot = store.getState();
  return {
    ...store,
    getState: () => snapshot,
    subscribe: () => () => undefined,
  };
}

interface VisibilityGateProps {
  isVisible: boolean;
  children: ReactNode;
}

/** While hidden, the children see a snapshot of the store: no selector runs and nothing renders. */
export function VisibilityGate({
  isVisible,
  children,
}: VisibilityGateProps): ReactElement {
  const isParentVisible = useIsVisible();
  const store = useAppStore();
  const gatedStore = useMemo(
    () => (isVisible ? store : createSnapshotStore(store)),
    [isVisible, store],
  );
  return (
    <VisibilityContext value={isVisible && isParentVisible}>
      <Provider store={gatedStore}>{children}</Provider>
    </VisibilityContext>
  );
}
