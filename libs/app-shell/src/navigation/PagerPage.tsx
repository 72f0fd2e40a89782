import { VisibilityGate } from '@windlayer/state';
import { Screen } from '@windlayer/ui';
import { type ReactElement, type ReactNode, useState } from 'react';
import { UnitsProvider } from '../providers/UnitsProvider';

interface PagerPageProps {
  /** At least partly on screen. */
  isVisible: boolean;
  /** The page that the pager rests on. Screen readers see only this one. */
  isCurrent: boolean;
  children: ReactNode;
}

/** Mounts its content on the first visit, and keeps it idle while it is hidden. */
export function PagerPage({
  isVisible,
  isCurrent,
  children,
}: PagerPageProps): ReactElement {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  return (
    <Screen aria-hidden={!isCurrent}>
      {isMounted && (
        <VisibilityGate isVisible={isVisible}>
          <UnitsProvider>{children}</UnitsProvider>
        </VisibilityGate>
      )}
    </Screen>
  );
}
