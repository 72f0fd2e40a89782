import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DatabaseProblem } from '@windlayer/data-access';

/** Something to tell the pilot. The shell owns the wording. */
export type Notice =
  | { kind: 'capturePaused'; durationMs: number }
  | {
      kind:
        | DatabaseProblem
        | 'backgroundRefused'
        | 'backgroundRevoked'
        | 'exportFailed'
        | 'flightWriteFailed'
        | 'flightWriteRecovered'
        | 'locationRequestFailed'
        | 'settingsReadFailed'
        | 'settingsWriteFailed'
        | 'shareFailed'
        | 'trackLimitReached'
        | 'trackReadFailed';
    };

/** A queue, oldest first, with at most one notice of each kind. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as Notice[],
  reducers: {
    noticeRaised: (notices, { payload }: PayloadAction<Notice>) => [
      ...notices.filter(({ kind }) => kind !== payload.kind),
      payload,
    ],
    noticeDismissed: (notices, { payload }: PayloadAction<Notice['kind']>) =>
      notices.filter(({ kind }) => kind !== payload),
  },
});

export const { noticeDismissed, noticeRaised } = noticesSlice.actions;
