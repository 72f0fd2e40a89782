import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationAccess } from '@windlayer/platform';

interface DeviceState extends LocationAccess {
  isForeground: boolean;
  /** A permission prompt or share sheet of ours is open. Android reports those as background. */
  isSystemPromptOpen: boolean;
  /** BG-ON was tapped and awaits the permission prompt. */
  isBackgroundRequestPending: boolean;
}

const initialState: DeviceState = {
  status: 'denied',
  hasBackgroundPermission: false,
  isForeground: true,
  isSystemPromptOpen: false,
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
  },
});

export const { deviceChanged } = deviceSlice.actions;
