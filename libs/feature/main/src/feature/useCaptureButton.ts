import {
  selectBinCount,
  selectIsRunning,
  selectLocationStatus,
  useAppSelector,
  useAppStore,
  useRuntime,
} from '@windlayer/state';
import { useState } from 'react';

type CaptureDialog = { kind: 'stop' } | { kind: 'start'; binCount: number };

interface CaptureButtonController {
  isRunning: boolean;
  isDisabled: boolean;
  dialog: CaptureDialog | null;
  handlePress(): void;
  closeDialog(): void;
}

export function useCaptureButton(): CaptureButtonController {
  const { capture } = useRuntime();
  const store = useAppStore();
  const isRunning = useAppSelector(selectIsRunning);
  const hasLocation = useAppSelector(selectLocationStatus) === 'granted';
  const [dialog, setDialog] = useState<CaptureDialog | null>(null);

  // Capture can end by itself while the question is open.
  if (dialog?.kind === 'stop' && !isRunning) setDialog(null);

  function handlePress(): void {
    const binCount = selectBinCount(store.getState());
    if (isRunning) setDialog({ kind: 'stop' });
    else if (binCount === 0) capture.startCapture();
    else
      setDialog({
        kind: 'start',
        binCount,
      });
  }

  return {
    isRunning,
    isDisabled: !isRunning && !hasLocation,
    dialog,
    handlePress,
    closeDialog: () => setDialog(null),
  };
}
