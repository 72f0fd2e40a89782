import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, typography }) => ({
  column: { flex: 1 },
  caption: { textAlign: 'center' },
  // The line is reserved, so that a refusal does not move the wheels.
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: metrics.gap / 2,
    minHeight: typography.caption.lineHeight,
  },
  reasonText: { flexShrink: 1 },
}));
