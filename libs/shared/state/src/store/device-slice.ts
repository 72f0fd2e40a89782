import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationAccess } from '@windlayer/platform';

interface DeviceState extends LocationAccess {
  isForeground: boolean;
  /** Permission prompts and share sheets of ours. Android can report them as background. */
  openPromptCount: number;
  /** BG-ON was tapped and awaits the permission prompt. */
  isBackgroundRequestPending: boolean;
}

const initialState: DeviceState = {
  status: 'denied',
  hasBackgroundPermission: false,
  isForeground: true,
  openPromptCount: 0,
  isBackgroundRequestPending: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (
      state,
      { payload }: PayloadAction<Partial<DeviceState>>,
    ) => {
      Object.assign(state, payload);
    },
    promptOpened: (state) => {
      state.openPromptCount++;
    },
    promptClosed: (state) => {
      state.openPromptCount--;
    },
  },
});

export const { deviceChanged, promptClosed, promptOpened } =
  deviceSlice.actions;
