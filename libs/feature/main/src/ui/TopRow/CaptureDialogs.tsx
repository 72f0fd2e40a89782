import { canContinueSession, formatBinCount } from '@windlayer/domain';
import {
  selectBinCount,
  selectExportProgress,
  selectSession,
  useAppSelector,
  useRuntime,
} from '@windlayer/state';
import { AppButton, AppDialog, ExportButton } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { useClockSeconds } from '../../feature/useClockSeconds';

interface CaptureDialogProps {
  onClose(): void;
}

export function StartDialog({ onClose }: CaptureDialogProps): ReactElement {
  const { capture, exporter } = useRuntime();
  const binCount = useAppSelector(selectBinCount);
  const exportProgress = useAppSelector(selectExportProgress);
  const now = useClockSeconds((time) => time) * 1000;
  const canContinue = canContinueSession(useAppSelector(selectSession), now);

  function continueFlight(): void {
    capture.resumeCapture();
    onClose();
  }

  function startNewFlight(): void {
    capture.startCapture();
    onClose();
  }

  return (
    <AppDialog
      icon="restart"
      title={`Clear ${formatBinCount(binCount)} and start new capture?`}
      message="The winds and the track of the last flight will be deleted from this phone."
      onDismiss={onClose}
    >
      {canContinue && (
        <AppButton
          label="Continue this flight"
          icon="play"
          fill="selected"
          onPress={continueFlight}
        />
      )}
      <ExportButton
        label="Export GPX first"
        progress={exportProgress}
        onPress={() => exporter.exportFlight()}
      />
      <AppButton
        label="Clear and start"
        icon="delete-outline"
        fill="danger"
        disabled={exportProgress !== null}
        onPress={startNewFlight}
      />
      <AppButton label="Cancel" fill="none" onPress={onClose} />
    </AppDialog>
  );
}

export function StopDialog({ onClose }: CaptureDialogProps): ReactElement {
  const { capture } = useRuntime();
  return (
    <AppDialog
      icon="stop-circle-outline"
      title="Stop capture?"
      message="Your winds and track are kept. You can continue this flight within 30 minutes."
      onDismiss={onClose}
    >
      <AppButton
        label="Stop"
        icon="stop"
        fill="selected"
        onPress={() => capture.stopCapture()}
      />
      <AppButton label="Keep running" onPress={onClose} />
    </AppDialog>
  );
}
