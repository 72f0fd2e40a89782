import { formatAgeAgo, getAgeMs, isStale } from '@windlayer/domain';
import { selectReferenceTime, useAppSelector } from '@windlayer/state';
import { shallowEqual } from 'react-redux';

interface ReadingAge {
  /** "just now" or "3 min ago". */
  text: string;
  isStale: boolean;
}

export function useReadingAge(capturedAt: number): ReadingAge {
  return useAppSelector((state) => {
    const ageMs = getAgeMs(capturedAt, selectReferenceTime(state));
    return { text: formatAgeAgo(ageMs), isStale: isStale(ageMs) };
  }, shallowEqual);
}
