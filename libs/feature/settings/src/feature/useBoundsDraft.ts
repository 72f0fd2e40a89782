import { areBoundsValid, type Bounds } from '@windlayer/domain';
import { useState } from 'react';

interface BoundsDraft {
  bounds: Bounds;
  /** The bound whose latest change was refused. */
  refusedBound: keyof Bounds | null;
  /** Returns `false` if the lower bound would not be below the upper one. */
  tryChangeBound(bound: keyof Bounds, altitudeFt: number): boolean;
}

/** Bounds under edit, which are always valid. */
export function useBoundsDraft(initialBounds: Bounds): BoundsDraft {
  const [bounds, setBounds] = useState(initialBounds);
  const [refusedBound, setRefusedBound] = useState<keyof Bounds | null>(null);

  function tryChangeBound(bound: keyof Bounds, altitudeFt: number): boolean {
    const nextBounds = { ...bounds, [bound]: altitudeFt };
    const isValid = areBoundsValid(nextBounds);
    if (isValid) setBounds(nextBounds);
    setRefusedBound(isValid ? null : bound);
    return isValid;
  }

  return { bounds, refusedBound, tryChangeBound };
}
