import { Dimensions } from 'react-native';

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });

// Animations and toasts run on JavaScript timers. The app's own time is the stand-in clock.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
