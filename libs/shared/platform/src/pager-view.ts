import type { ComponentType, ReactElement } from 'react';

export interface PagerViewProps {
  /** The pager opens on this page, and scrolls to it when it changes. */
  pageIndex: number;
  /** A swipe came to rest on another page. */
  onPageChange(pageIndex: number): void;
  /** `position` is fractional while two pages are on screen. */
  onScroll(position: number): void;
  children: ReactElement[];
}

export type PagerView = ComponentType<PagerViewProps>;
