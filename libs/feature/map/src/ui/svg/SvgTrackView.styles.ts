import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ palette }) => ({
  surface: { flex: 1, backgroundColor: palette.panel },
  drawing: { pointerEvents: 'none' },
}));
