import { type AltitudeBin, findNearestBin } from '@windlayer/domain';
import {
  selectBinGroups,
  selectSession,
  useAppSelector,
} from '@windlayer/state';
import { useCallback, useState } from 'react';

export interface BinSelection {
  /** The latest reading at the touched altitude. A new capture clears it. */
  selectedBin: AltitudeBin | null;
  selectBin(bin: AltitudeBin | null): void;
}

export function useBinSelection(): BinSelection {
  const sessionId = useAppSelector((state) => selectSession(state).id);
  const [selection, setSelection] = useState<{
    sessionId: string;
    altitudeFt: number;
  } | null>(null);
  const selectedBin = useAppSelector((state) =>
    selection?.sessionId === selectSession(state).id
      ? findNearestBin(selectBinGroups(state), selection.altitudeFt)
      : null,
  );
  const selectBin = useCallback(
    (bin: AltitudeBin | null) =>
      setSelection(bin && { sessionId, altitudeFt: bin.altitudeFt }),
    [sessionId],
  );
  return { selectedBin, selectBin };
}
