import { useAppTheme } from '@windlayer/theme';
import { useMeasuredSize } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';
import type { TableRow } from '../../feature/table/table-rows';
import { useLayerList } from '../../feature/table/useLayerList';
import { LayerRow } from './LayerRow';
import { useStyles } from './LayerTable.styles';
import { NoteRow } from './NoteRow';
import { TableHeader } from './TableHeader';

function renderRow({ item }: ListRenderItemInfo<TableRow>): ReactElement {
  return item.kind === 'layer' ? (
    <LayerRow altitudeFt={item.altitudeFt} />
  ) : (
    <NoteRow row={item} />
  );
}

/** Counted from the lowest row: a new highest layer and a unit switch both reuse the mounted rows. */
function getRowKey(rowCount: number, index: number): string {
  return String(rowCount - index);
}

function LayerList({ height }: { height: number }): ReactElement {
  const rowHeight = useAppTheme().metrics.controlHeight;
  const visibleRowCount = Math.max(1, Math.floor(height / rowHeight));
  const { rows, listRef, initialTopIndex, stopFollowing } =
    useLayerList(visibleRowCount);
  return (
    <FlatList
      ref={listRef}
      testID="layer-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(_row, index) => getRowKey(rows.length, index)}
      getItemLayout={(_rows, index) => ({
        index,
        length: rowHeight,
        offset: index * rowHeight,
      })}
      initialScrollIndex={initialTopIndex}
      initialNumToRender={visibleRowCount + 1}
      windowSize={2}
      onScrollBeginDrag={stopFollowing}
    />
  );
}

export function LayerTable(): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <>
      <TableHeader />
      <View testID="table-frame" onLayout={handleLayout} style={styles.body}>
        {size.height > 0 && <LayerList height={size.height} />}
      </View>
    </>
  );
}
