import { createStyles, MIN_TOUCH_SIZE } from '@windlayer/theme';

const RAIL_WIDTH = 4;

export const useStyles = createStyles(({ metrics, palette }) => {
  const row = {
    flexDirection: 'row',
    alignItems: 'center',
    height: metrics.controlHeight,
    paddingLeft: RAIL_WIDTH + metrics.gap,
    paddingRight: metrics.gap * 1.25,
  } as const;
  // A unit toggle fills its cell instead of overhanging it.
  const toggle = {
    alignSelf: 'stretch',
    paddingVertical: 0,
    marginVertical: 0,
  } as const;
  return {
    body: { flex: 1 },
    header: { ...row, height: MIN_TOUCH_SIZE },
    row,
    divider: {
      position: 'absolute',
      top: 0,
      right: 0,
      left: 0,
      height: 1,
      backgroundColor: palette.panelOutline,
    },
    excludedRow: { backgroundColor: palette.excludedRow },
    gapRow: { backgroundColor: palette.panel },
    balloonRow: { backgroundColor: palette.balloonRow },
    boundsRail: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      width: RAIL_WIDTH,
      backgroundColor: palette.accent,
    },
    bestOutline: {
      position: 'absolute',
      inset: 0,
      borderWidth: 2,
      borderLeftWidth: RAIL_WIDTH,
      borderColor: palette.target,
    },
    altitudeCell: { ...toggle, flex: 74 },
    headingCell: {
      flex: 73,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 3,
    },
    turnCell: { flex: 68 },
    speedCell: { ...toggle, flex: 54 },
    ageCell: { flex: 48, alignItems: 'flex-end' },
    speedBarTrack: { width: '85%' },
    speedBar: { height: 3, borderRadius: 2, backgroundColor: palette.accent },
    staleSpeedBar: { backgroundColor: palette.stale },
    note: { ...row, ...toggle, justifyContent: 'flex-start', gap: metrics.gap },
  };
});
