import { Screen } from '@windlayer/ui';
import type { ReactElement } from 'react';
export function OnboardingScreen(): ReactElement {
  return <Screen />;
}
