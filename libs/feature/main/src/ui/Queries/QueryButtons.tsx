import { QUERY_KINDS } from '@windlayer/domain';
import { AppButton } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useQueries } from '../../feature/useQueries';
import { useStyles } from './Queries.styles';
import { QUERY_LABELS } from './query-labels';

export function QueryButtons(): ReactElement {
  const styles = useStyles();
  const { activeKind, answerQuery } = useQueries();
  return (
    <View style={styles.buttons}>
      {QUERY_KINDS.map((kind) => (
        <AppButton
          key={kind}
          label={QUERY_LABELS[kind].button}
          accessibilityHint={`${QUERY_LABELS[kind].extreme} ${QUERY_LABELS[kind].quantity} within the bounds`}
          aria-selected={kind === activeKind}
          fill={kind === activeKind ? 'selected' : 'control'}
          textVariant="buttonSmall"
          onPress={() => answerQuery(kind)}
          style={styles.button}
        />
      ))}
    </View>
  );
}
