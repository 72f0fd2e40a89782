import {
  selectBinCount,
  selectIsRunning,
  selectLocationStatus,
  useAppSelector,
  useAppStore,
  useRuntime,
} from '@windlayer/state';
import { useState } from 'react';

type CaptureDialog = 'start' | 'stop';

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
  if (dialog === 'stop' && !isRunning) setDialog(null);

  function handlePress(): void {
    if (isRunning) setDialog('stop');
    else if (selectBinCount(store.getState()) === 0) capture.startCapture();
    else setDialog('start');
  }

  return {
    isRunning,
    isDisabled: !isRunning && !hasLocation,
    dialog,
    handlePress,
    closeDialog: () => setDialog(null),
  };
}
