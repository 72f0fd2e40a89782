import { parseArguments } from './parse-arguments';

describe('parseArguments', () => {
  it('reads every option', () => {
    expect(
      parseArguments([
        '/a.csv',
        '--interval',
        '5',
        '--gpx=/a.gpx',
        '--snapshot-interval',
        '30',
      ]),
    ).toEqual({
      flightPath: '/a.csv',
      sampleIntervalS: 5,
      gpxPath: '/a.gpx',
      snapshotIntervalS: 30,
    });
  });

  it.each([
    ['', 'Expected 1 flight file, got 0'],
    ['a.csv b.csv', 'Expected 1 flight file, got 2'],
    ['a.csv --fast', "Unknown option '--fast'"],
    ['a.csv --gpx', 'argument missing'],
    ['a.csv --gpx ./a.csv', 'would overwrite the flight file'],
    ['a.csv --interval 0', 'from 1 to 10, got "0"'],
    ['a.csv --interval 11', 'from 1 to 10, got "11"'],
    ['a.csv --interval 2.5', 'from 1 to 10, got "2.5"'],
    ['a.csv --snapshot-interval 0', 'positive number, got "0"'],
    ['a.csv --snapshot-interval 1min', 'positive number, got "1min"'],
  ])('rejects "%s" and names the cause', (commandLine, expectedMessage) => {
    expect(() =>
      parseArguments(commandLine.split(' ').filter(Boolean)),
    ).toThrow(expectedMessage);
  });
});
