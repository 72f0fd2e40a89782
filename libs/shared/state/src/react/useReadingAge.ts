import { formatAgeAgo, getAgeMs, isStale } from '@windlayer/domain';
import { shallowEqual } from 'react-redux';
import { selectReferenceTime } from '../selectors/basic-selectors';
import { useAppSelector } from './hooks';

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
