import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ density, hasLargeText }) => ({
  cell: { width: density === 'compact' || hasLargeText ? '39%' : '46%' },
}));
