import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics }) => ({
  overlay: { position: 'absolute', left: 0, right: 0 },
  stopButton: { paddingHorizontal: metrics.gap },
}));
