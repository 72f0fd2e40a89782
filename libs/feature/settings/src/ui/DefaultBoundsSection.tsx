import { AltitudeFigure, AppButton, AppText, InfoCard } from '@windlayer/ui';
import { type ReactElement, useState } from 'react';
import { useDefaultBounds } from '../feature/useDefaultBounds';
import { DefaultBoundsDialog } from './DefaultBoundsDialog';
import { SettingsRow, SettingsSection } from './SettingsSection';
import { useStyles } from './SettingsSection.styles';

/** The wheels are in a dialog, so that scrolling the sheet cannot turn them. */
export function DefaultBoundsSection(): ReactElement {
  const styles = useStyles();
  const [bounds, setBounds] = useDefaultBounds();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <SettingsSection
      title="Default bounds"
      hint="The Range button returns to these bounds."
    >
      <SettingsRow>
        <InfoCard style={styles.value}>
          <AltitudeFigure variant="figureSmall" altitudeFt={bounds.lowerFt} />
          <AppText variant="caption">to</AppText>
          <AltitudeFigure variant="figureSmall" altitudeFt={bounds.upperFt} />
        </InfoCard>
        <AppButton
          aria-label="Edit default bounds"
          label="Edit"
          onPress={() => setIsEditing(true)}
          style={styles.rowButton}
        />
      </SettingsRow>
      {isEditing && (
        <DefaultBoundsDialog
          initialBounds={bounds}
          onSave={(editedBounds) => {
            setBounds(editedBounds);
            setIsEditing(false);
          }}
          onCancel={() => setIsEditing(false)}
        />
      )}
    </SettingsSection>
  );
}
