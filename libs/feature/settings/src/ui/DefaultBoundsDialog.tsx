import type { Bounds } from '@windlayer/domain';
import {
  AppButton,
  AppDialog,
  AppText,
  GridAltitudeWheel,
  Icon,
  UnitsContext,
  useAnnouncement,
  useUnits,
} from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBoundsDraft } from '../feature/useBoundsDraft';
import { useStyles } from './DefaultBoundsDialog.styles';
import { SettingsRow } from './SettingsSection';

const WHEELS = [
  { bound: 'lowerFt', caption: 'Lower', label: 'Default lower bound' },
  { bound: 'upperFt', caption: 'Upper', label: 'Default upper bound' },
] as const;

const REFUSAL_REASONS: Record<keyof Bounds, string> = {
  lowerFt: 'Lower must stay below upper.',
  upperFt: 'Upper must stay above lower.',
};

interface DefaultBoundsDialogProps {
  initialBounds: Bounds;
  onSave(bounds: Bounds): void;
  onCancel(): void;
}

export function DefaultBoundsDialog({
  initialBounds,
  onSave,
  onCancel,
}: DefaultBoundsDialogProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const { bounds, refusedBound, tryChangeBound } =
    useBoundsDraft(initialBounds);
  useAnnouncement(refusedBound && REFUSAL_REASONS[refusedBound]);
  return (
    <AppDialog
      icon="arrow-expand-vertical"
      title="Default bounds"
      message="The altitudes you usually fly between."
      onDismiss={onCancel}
    >
      <UnitsContext value={units}>
        <SettingsRow>
          {WHEELS.map(({ bound, caption, label }) => (
            <View key={bound} style={styles.column}>
              <AppText variant="label" style={styles.caption}>
                {caption}
              </AppText>
              <GridAltitudeWheel
                label={label}
                selectedFt={bounds[bound]}
                onSelect={(altitudeFt) => tryChangeBound(bound, altitudeFt)}
              />
            </View>
          ))}
        </SettingsRow>
      </UnitsContext>
      <View style={styles.reason}>
        {refusedBound && (
          <>
            <Icon name="alert-circle-outline" size={18} color="caution" />
            <AppText
              role="alert"
              variant="caption"
              color="caution"
              style={styles.reasonText}
            >
              {REFUSAL_REASONS[refusedBound]}
            </AppText>
          </>
        )}
      </View>
      <SettingsRow>
        <AppButton label="Cancel" onPress={onCancel} style={styles.column} />
        <AppButton
          label="Save"
          fill="selected"
          onPress={() => onSave(bounds)}
          style={styles.column}
        />
      </SettingsRow>
    </AppDialog>
  );
}
