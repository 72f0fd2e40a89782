import type { ReactElement } from 'react';
import {
  AppButton,
  type AppButtonProps,
} from '../../atoms/AppButton/AppButton';

interface ExportButtonProps extends AppButtonProps {
  /** From 0 to 1 while the file is being written. */
  progress: number | null;
}

export function ExportButton({
  progress,
  label,
  ...buttonProps
}: ExportButtonProps): ReactElement {
  const isBusy = progress !== null;
  return (
    <AppButton
      icon={isBusy ? 'progress-upload' : 'export-variant'}
      label={isBusy ? `GPX ${Math.round(progress * 100)}%` : label}
      aria-busy={isBusy}
      {...buttonProps}
    />
  );
}
