import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../atoms/AppButton/AppButton';
import { AppText } from '../../atoms/AppText/AppText';
import { useStyles } from './ScreenHeader.styles';

interface ScreenHeaderProps {
  title: string;
  /** The side on which Main lies. */
  backSide: 'left' | 'right';
  onBack(): void;
}

export function ScreenHeader({
  title,
  backSide,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, backSide === 'right' && styles.reversed]}>
      <AppButton
        aria-label="Back to Main"
        icon={`chevron-${backSide}`}
        fill="card"
        isRound
        onPress={onBack}
      />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}
