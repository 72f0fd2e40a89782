import { listTableRows } from './table-rows';

const WIDE_BOUNDS = { lowerFt: 0, upperFt: 20_000 };

const describeRows = (rows) =>
  rows.map(({ kind, altitudeFt }) => `${kind} ${altitudeFt}`);

describe('listTableRows', () => {
  it('merges consecutive missing layers into one gap', () => {
    expect(listTableRows([1000, 1400], WIDE_BOUNDS, 'ft')).toEqual([
      { kind: 'layer', altitudeFt: 1400 },
      { kind: 'gap', altitudeFt: 1300, lowestFt: 1100 },
      { kind: 'layer', altitudeFt: 1000 },
    ]);
  });

  it('finds no gap between neighbours on the rounded 30 m grid', () => {
    expect(
      describeRows(listTableRows([984, 1083, 1181], WIDE_BOUNDS, 'm')),
    ).toEqual(['layer 1181', 'layer 1083', 'layer 984']);
  });

  it('keeps a layer that lies on a bound between the bounds', () => {
    const rows = listTableRows(
      [900, 1000, 1100, 1200],
      { lowerFt: 1000, upperFt: 1100 },
      'ft',
    );
    expect(describeRows(rows)).toEqual([
      'layer 1200',
      'upperBound 1100',
      'layer 1100',
      'layer 1000',
      'lowerBound 1000',
      'layer 900',
    ]);
  });
});
