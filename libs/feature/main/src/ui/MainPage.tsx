import { Panel, Screen, Sheet } from '@windlayer/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomRow, type BottomRowProps } from './BottomRow/BottomRow';
import { Footer } from './BottomRow/Footer';
import { Dial } from './Dial/Dial';
import { useStyles } from './MainPage.styles';
import { BandRow } from './Pickers/BandRow';
import { AltitudePickers } from './Pickers/AltitudePickers';
import { InfoField } from './Queries/InfoField';
import { QueryButtons } from './Queries/QueryButtons';
import { Readout } from './Readout/Readout';
import { StatusSlot } from './StatusSlot/StatusSlot';
import { TopRow } from './TopRow/TopRow';

/** Each part reads the store by itself, so that a fix renders only what it changes. */
export function MainPage(navigationProps: BottomRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen>
      <Panel>
        <TopRow />
        <View style={styles.instruments}>
          <Dial />
          <Readout />
        </View>
        <StatusSlot />
      </Panel>
      <Sheet>
        <AltitudePickers />
        <BandRow />
        <QueryButtons />
        <InfoField />
        <BottomRow {...navigationProps} />
        <Footer />
      </Sheet>
    </Screen>
  );
}
