import { selectIsRunning, useAppSelector } from '@windlayer/state';
import { AppButton, EmptyState, Panel, Screen, Sheet } from '@windlayer/ui';
import type { ComponentProps, ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

interface RecoveryScreenProps extends ComponentProps<typeof EmptyState> {
  actionLabel: string;
  onAction(): void;
}

function RecoveryScreen({
  actionLabel,
  onAction,
  ...emptyStateProps
}: RecoveryScreenProps): ReactElement {
  return (
    <Screen>
      <Panel>
        <EmptyState {...emptyStateProps} />
      </Panel>
      <Sheet>
        <AppButton label={actionLabel} fill="selected" onPress={onAction} />
      </Sheet>
    </Screen>
  );
}

export function LaunchFailureScreen({
  onRetry,
}: {
  onRetry(): void;
}): ReactElement {
  return (
    <RecoveryScreen
      icon="database-alert-outline"
      title="Storage is not available"
      message="Nothing was deleted. Free some space on this phone, then try again."
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}

export function RenderFailureScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const isRunning = useAppSelector(selectIsRunning);
  return (
    <RecoveryScreen
      icon="alert-circle-outline"
      title="This screen could not be shown"
      message={
        isRunning
          ? 'Capture is still running, and your flight is safe.'
          : 'Your flight is safe.'
      }
      actionLabel="Back to Main"
      onAction={resetErrorBoundary}
    />
  );
}
