import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(
  ({ hasLargeText, metrics, typography }) => {
    const line = {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    } as const;
    return {
      buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap },
      button: { flexGrow: 1, flexBasis: hasLargeText ? '40%' : '20%' },
      // The height of a result, so that a query moves no control.
      field: {
        minHeight:
          typography.caption.lineHeight +
          typography.figure.lineHeight +
          metrics.gap * 1.5,
        paddingVertical: 0,
      },
      fieldHeader: {
        ...line,
        flexWrap: 'wrap',
        minHeight: typography.caption.lineHeight,
      },
      figures: { ...line, zIndex: 2 },
      hint: { textAlign: 'center' },
    };
  },
);
