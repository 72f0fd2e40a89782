import type { ScreenWakeLock } from '@windlayer/platform';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// On Android both calls reject while no activity exists.
export const screenWakeLock: ScreenWakeLock = {
  acquire() {
    // Android sets the window flag only for the first active tag, and a tag
    // outlives its activity. The native module runs the two calls in order.
    deactivateKeepAwake().catch(console.warn);
    activateKeepAwakeAsync().catch(console.warn);
  },
  release() {
    deactivateKeepAwake().catch(console.warn);
  },
};
