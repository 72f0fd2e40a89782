import type { ReactElement } from 'react';
import { IconNote } from '../IconNote/IconNote';

/** The battery and navigation warnings. The parent sets the gap between them. */
export function SafetyNotes(): ReactElement {
  return (
    <>
      <IconNote icon="battery-alert-variant-outline">
        Capturing uses GPS throughout the flight and raises battery use.
      </IconNote>
      <IconNote icon="alert-outline">
        Windlayer does not replace official navigation rules.
      </IconNote>
    </>
  );
}
