import { AppButton } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCaptureButton } from '../../feature/useCaptureButton';
import { StartDialog, StopDialog } from './CaptureDialogs';
import { useStyles } from './TopRow.styles';

export function CaptureButton(): ReactElement {
  const styles = useStyles();
  const { isRunning, isDisabled, dialog, handlePress, closeDialog } =
    useCaptureButton();
  return (
    <>
      <AppButton
        label={isRunning ? 'RUNNING' : 'START'}
        accessibilityHint={isRunning ? 'Offers to stop the capture' : undefined}
        icon={isRunning ? undefined : 'play'}
        leading={isRunning && <View style={styles.runningDot} />}
        fill={isRunning ? 'running' : 'panelText'}
        textVariant="buttonCaps"
        isRound
        disabled={isDisabled}
        onPress={handlePress}
        style={styles.captureButton}
      />
      {dialog === 'start' && <StartDialog onClose={closeDialog} />}
      {dialog === 'stop' && <StopDialog onClose={closeDialog} />}
    </>
  );
}
