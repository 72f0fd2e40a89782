import { useAppTheme } from '@windlayer/theme';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../atoms/AppText/AppText';
import { useStyles } from './SegmentedControl.styles';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  /** Shown before the segments. */
  caption?: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  caption,
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { palette } = useAppTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {caption && (
        <AppText
          variant="label"
          color="sheetTextSecondary"
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <TouchableRipple
            key={segment.value}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            borderless
            rippleColor={palette.pressed}
            underlayColor={palette.pressed}
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="button"
                color={isSelected ? 'ink' : 'sheetText'}
                numberOfLines={1}
              >
                {segment.label}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}
