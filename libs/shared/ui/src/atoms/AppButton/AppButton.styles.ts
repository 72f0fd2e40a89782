import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  button: {
    minHeight: metrics.controlHeight,
    minWidth: metrics.controlHeight,
    justifyContent: 'center',
    borderRadius: metrics.controlRadius,
  },
  round: { borderRadius: metrics.controlHeight },
  disabled: { opacity: 0.4 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: metrics.gap,
    padding: 4,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));
