import { createStyles } from '@windlayer/theme';

export const useStyles = createStyles(({ metrics, typography }) => {
  const { fontSize, lineHeight } = typography.unit;
  // The margins around the drawing, which hold the axes.
  const top = lineHeight + metrics.gap;
  const left = fontSize * 4;
  const right = fontSize;
  const bottom = lineHeight;
  const valueLabelWidth = fontSize * 2.8;
  return {
    frame: { flex: 1 },
    drawing: { position: 'absolute', top, right, bottom, left },
    altitudeAxis: {
      position: 'absolute',
      top: 0,
      bottom,
      left: 0,
      width: left,
      justifyContent: 'flex-start',
      paddingVertical: 0,
      marginVertical: 0,
    },
    altitudeUnit: {
      marginTop: metrics.gap,
      paddingRight: 2,
      textAlign: 'right',
    },
    altitudeLabel: {
      position: 'absolute',
      right: 2,
      marginTop: top - lineHeight / 2,
    },
    title: {
      position: 'absolute',
      top: metrics.gap,
      right,
      left,
      textAlign: 'center',
    },
    valueAxis: { position: 'absolute', right: 0, bottom: 0, left: 0 },
    valueLabels: { height: lineHeight },
    valueLabel: {
      position: 'absolute',
      width: valueLabelWidth,
      marginLeft: left - valueLabelWidth / 2,
      textAlign: 'center',
    },
  };
});
