import { useAppTheme } from '@windlayer/theme';
import {
  AppButton,
  AppText,
  IconNote,
  Panel,
  SafetyNotes,
  Screen,
  Sheet,
} from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnboarding } from '../feature/useOnboarding';
import { BalloonIllustration } from './BalloonIllustration';
import { useStyles } from './OnboardingScreen.styles';

export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const { density, hasLargeText } = useAppTheme();
  const { isRequesting, requestPermission, completeOnboarding } =
    useOnboarding();
  return (
    <Screen>
      <Panel>
        <View style={styles.illustration}>
          <BalloonIllustration />
        </View>
      </Panel>
      <Sheet>
        <View style={styles.introduction}>
          <View style={styles.titles}>
            <AppText variant="label">Windlayer</AppText>
            <AppText
              role="heading"
              variant={
                hasLargeText && density === 'compact' ? 'figure' : 'display'
              }
            >
              {'Find the wind that\ntakes you there'}
            </AppText>
          </View>
          <IconNote icon="map-marker-radius-outline">
            Your location gives the heading and speed at each altitude. Your
            flight is stored only on this phone.
          </IconNote>
          <SafetyNotes />
        </View>
        <AppButton
          label="Allow location"
          fill="selected"
          disabled={isRequesting}
          onPress={requestPermission}
        />
        <AppButton
          label="Not now"
          fill="none"
          disabled={isRequesting}
          onPress={completeOnboarding}
        />
      </Sheet>
    </Screen>
  );
}
