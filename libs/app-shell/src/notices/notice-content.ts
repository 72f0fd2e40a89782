import {
  formatDuration,
  formatInteger,
  MAX_TRACK_POINT_COUNT,
} from '@windlayer/domain';
import type { Notice } from '@windlayer/state';
import type { IconName } from '@windlayer/ui';

export interface NoticeContent {
  icon: IconName;
  title: string;
  message: string;
  /** A dialog stays until the pilot has read it. Everything else is a toast. */
  isDialog?: true;
  /** The remedy is in the system settings. */
  linksToSettings?: true;
}

const FIXED_CONTENT: Record<
  Exclude<Notice['kind'], 'capturePaused'>,
  NoticeContent
> = {
  backgroundRefused: {
    icon: 'map-marker-off-outline',
    title: 'Background capture stays off',
    message: 'It needs “Always” location access.',
    linksToSettings: true,
  },
  backgroundRevoked: {
    icon: 'map-marker-off-outline',
    title: 'Background capture turned off',
    message: 'Location access is no longer “Always”.',
    linksToSettings: true,
  },
  databaseNewer: {
    icon: 'update',
    title: 'Update Windlayer',
    message:
      'Your saved flight comes from a newer version and was left untouched. You can fly with this version, but export the new flight before you update.',
    isDialog: true,
  },
  databaseUnreadable: {
    icon: 'database-alert-outline',
    title: 'The saved flight could not be read',
    message:
      'Its file is kept on this phone under another name. New flights are saved as usual.',
    isDialog: true,
  },
  exportFailed: {
    icon: 'file-alert-outline',
    title: 'The GPX file could not be written',
    message: 'Free some space on this phone and export again.',
  },
  flightWriteFailed: {
    icon: 'content-save-alert-outline',
    title: 'The flight is not being saved',
    message: 'Keep the app open and free some space. Saving will catch up.',
  },
  flightWriteRecovered: {
    icon: 'content-save-check-outline',
    title: 'Saving works again',
    message: 'The whole flight is stored.',
  },
  locationRequestFailed: {
    icon: 'map-marker-alert-outline',
    title: 'Location access could not be checked',
    message: 'Check it in your phone’s settings.',
  },
  settingsReadFailed: {
    icon: 'cog-off-outline',
    title: 'Your settings could not be read',
    message: 'The defaults are in use.',
  },
  settingsWriteFailed: {
    icon: 'cog-off-outline',
    title: 'Settings could not be saved',
    message: 'They apply until the app is closed.',
  },
  shareFailed: {
    icon: 'file-alert-outline',
    title: 'The share sheet did not open',
    message: 'Your flight is safe. Export it again.',
  },
  trackLimitReached: {
    icon: 'map-marker-path',
    title: 'Capture stopped: the track is full',
    message: `All ${formatInteger(MAX_TRACK_POINT_COUNT)} points are kept. Export the GPX file, then start a new capture.`,
    isDialog: true,
  },
  trackReadFailed: {
    icon: 'database-alert-outline',
    title: 'The track could not be read',
    message: 'Nothing was deleted. Open the map again to retry.',
  },
};

export function getNoticeContent(notice: Notice): NoticeContent {
  if (notice.kind !== 'capturePaused') return FIXED_CONTENT[notice.kind];
  return {
    icon: 'pause-circle-outline',
    title: `Capture was paused for ${formatDuration(notice.durationMs)}`,
    message: 'BG-ON keeps it running with the screen off.',
  };
}
