import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './InfoCard.styles';

/** An outlined, read-only field on the sheet. */
export function InfoCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}
