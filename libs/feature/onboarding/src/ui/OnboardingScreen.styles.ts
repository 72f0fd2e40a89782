import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  illustration: { flexGrow: 1, minHeight: metrics.controlHeight * 1.5 },
  introduction: { gap: metrics.gap * 2, paddingVertical: metrics.gap },
  titles: { gap: metrics.gap },
}));
