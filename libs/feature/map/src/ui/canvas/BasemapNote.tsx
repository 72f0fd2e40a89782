import type { MapStyle } from '@windlayer/domain';
import { AppText } from '@windlayer/ui';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './BasemapNote.styles';

const NOTES: Record<MapStyle, string> = {
  standard: 'No base map',
  satellite: 'No satellite imagery',
};

export const BasemapNote = memo(function BasemapNote({
  mapStyle,
}: {
  mapStyle: MapStyle;
}): ReactElement {
  return (
    <View style={useStyles().note}>
      <AppText variant="unit">{NOTES[mapStyle]}</AppText>
    </View>
  );
});
