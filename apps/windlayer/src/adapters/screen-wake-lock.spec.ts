import { screenWakeLock } from './screen-wake-lock';

/** Follows ExpoKeepAwakeManager.kt: only the first tag sets the window's flag. */
let mockNativeState;

jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync() {
    mockNativeState.isScreenKeptOn ||= !mockNativeState.hasTag;
    mockNativeState.hasTag = true;
  },
  async deactivateKeepAwake() {
    mockNativeState = { hasTag: false, isScreenKeptOn: false };
  },
}));

beforeEach(() => {
  mockNativeState = { hasTag: false, isScreenKeptOn: false };
});

it('keeps the screen on until it is released', () => {
  screenWakeLock.acquire();
  expect(mockNativeState.isScreenKeptOn).toBe(true);
  screenWakeLock.release();
  expect(mockNativeState.isScreenKeptOn).toBe(false);
});

it('keeps the screen on when a tag is left from a destroyed activity', () => {
  mockNativeState.hasTag = true;
  screenWakeLock.acquire();
  expect(mockNativeState.isScreenKeptOn).toBe(true);
});
