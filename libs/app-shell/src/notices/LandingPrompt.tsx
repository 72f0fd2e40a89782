import { isLandingPromptDue } from '@windlayer/domain';
import {
  landingDismissed,
  useAppDispatch,
  useAppSelector,
  useRuntime,
} from '@windlayer/state';
import { AppButton, MessageBar } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './LandingPrompt.styles';
import { useMessageBarOffset } from './useMessageBarOffset';

/** It never stops capture by itself: a becalmed balloon looks the same as a landed one. */
export function LandingPrompt(): ReactElement | null {
  const styles = useStyles();
  const bottomOffset = useMessageBarOffset();
  const dispatch = useAppDispatch();
  const { capture } = useRuntime();
  const isDue = useAppSelector((state) =>
    isLandingPromptDue(state.live.landing),
  );
  if (!isDue) return null;
  return (
    <View style={[styles.overlay, { bottom: bottomOffset }]}>
      <MessageBar title="Landed?" message="At rest for 5 min">
        <AppButton
          label="Stop capture"
          onPress={() => capture.stopCapture()}
          style={styles.stopButton}
        />
        <AppButton
          aria-label="Dismiss"
          icon="close"
          fill="none"
          onPress={() => dispatch(landingDismissed())}
        />
      </MessageBar>
    </View>
  );
}
