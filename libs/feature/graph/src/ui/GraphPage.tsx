import {
  selectBinCount,
  selectIsRunning,
  useAppSelector,
} from '@windlayer/state';
import {
  EmptyState,
  Panel,
  Screen,
  ScreenHeader,
  type Segment,
  SegmentedControl,
  Sheet,
} from '@windlayer/ui';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { PlotQuantity } from '../feature/plot/projection';
import {
  type BinSelection,
  useBinSelection,
} from '../feature/plot/useBinSelection';
import { useStyles } from './GraphPage.styles';
import { BinReadout } from './sheet/BinReadout';
import { SteeringLimitsRow } from './sheet/SteeringLimitsRow';
import { WindPlot } from './plot/WindPlot';
import { LayerTable } from './table/LayerTable';

type GraphView = PlotQuantity | 'layers';

const VIEWS: Segment<GraphView>[] = [
  { value: 'heading', label: 'Heading' },
  { value: 'speed', label: 'Speed' },
  { value: 'layers', label: 'Layers' },
];

interface GraphContentProps {
  view: GraphView;
  selection: BinSelection;
}

function GraphContent({ view, selection }: GraphContentProps): ReactElement {
  const hasBins = useAppSelector((state) => selectBinCount(state) > 0);
  const isRunning = useAppSelector(selectIsRunning);
  if (!hasBins) {
    return (
      <EmptyState
        icon="chart-scatter-plot"
        title="No data captured yet."
        message={
          isRunning
            ? 'Winds appear here as soon as the balloon moves.'
            : 'Tap Start at launch to record each layer you fly through.'
        }
      />
    );
  }
  return view === 'layers' ? (
    <LayerTable />
  ) : (
    <WindPlot quantity={view} selection={selection} />
  );
}

interface GraphPageProps {
  onBack(): void;
}

export function GraphPage({ onBack }: GraphPageProps): ReactElement {
  const styles = useStyles();
  const [view, setView] = useState<GraphView>('heading');
  const selection = useBinSelection();
  return (
    <Screen>
      <Panel style={styles.panel}>
        <ScreenHeader title="Wind profile" backSide="right" onBack={onBack} />
        <View style={styles.card}>
          <GraphContent view={view} selection={selection} />
        </View>
      </Panel>
      <Sheet>
        {selection.selectedBin && view !== 'layers' ? (
          <BinReadout
            bin={selection.selectedBin}
            onClose={() => selection.selectBin(null)}
          />
        ) : (
          <SteeringLimitsRow />
        )}
        <SegmentedControl<GraphView>
          label="View"
          segments={VIEWS}
          value={view}
          onChange={setView}
        />
      </Sheet>
    </Screen>
  );
}
