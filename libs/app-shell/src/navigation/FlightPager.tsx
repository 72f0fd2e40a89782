import { useIsFocused } from '@react-navigation/native';
import { GraphPage } from '@windlayer/feature-graph';
import { MainPage } from '@windlayer/feature-main';
import { MapPage } from '@windlayer/feature-map';
import type { PlatformServices } from '@windlayer/platform';
import { selectIsSuspended, useAppSelector } from '@windlayer/state';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { BackHandler } from 'react-native';
import { PagerPage } from './PagerPage';

const GRAPH_INDEX = 0;
const MAIN_INDEX = 1;
const MAP_INDEX = 2;

interface FlightPagerProps {
  services: PlatformServices;
  onOpenSettings(): void;
}

/** A whole number at rest, and a half while two pages share the screen. */
function quantizePosition(position: number): number {
  const nearestIndex = Math.round(position);
  return Math.abs(position - nearestIndex) < 0.01
    ? nearestIndex
    : Math.floor(position) + 0.5;
}

export function FlightPager({
  services: { PagerView, TrackMapView },
  onOpenSettings,
}: FlightPagerProps): ReactElement {
  const isFocused = useIsFocused();
  const [pageIndex, setPageIndex] = useState(MAIN_INDEX);
  const [position, setPosition] = useState(MAIN_INDEX);

  // Only Main has the Resume banner.
  const isSuspended = useAppSelector(selectIsSuspended);
  const [wasSuspended, setWasSuspended] = useState(isSuspended);
  if (isSuspended !== wasSuspended) {
    setWasSuspended(isSuspended);
    if (isSuspended) setPageIndex(MAIN_INDEX);
  }

  useEffect(() => {
    if (!isFocused || pageIndex === MAIN_INDEX) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        setPageIndex(MAIN_INDEX);
        return true;
      },
    );
    return () => subscription.remove();
  }, [isFocused, pageIndex]);

  const pages = useMemo(() => {
    const openMain = (): void => setPageIndex(MAIN_INDEX);
    return [
      <GraphPage onBack={openMain} />,
      <MainPage
        onOpenGraph={() => setPageIndex(GRAPH_INDEX)}
        onOpenMap={() => setPageIndex(MAP_INDEX)}
        onOpenSettings={onOpenSettings}
      />,
      <MapPage TrackMapView={TrackMapView} onBack={openMain} />,
    ];
  }, [TrackMapView, onOpenSettings]);

  return (
    <PagerView
      pageIndex={pageIndex}
      onPageChange={setPageIndex}
      onScroll={(scrollPosition) =>
        setPosition(quantizePosition(scrollPosition))
      }
    >
      {pages.map((page, index) => (
        <PagerPage
          key={index}
          isCurrent={index === pageIndex}
          isVisible={
            isFocused && (index === pageIndex || Math.abs(index - position) < 1)
          }
        >
          {page}
        </PagerPage>
      ))}
    </PagerView>
  );
}
