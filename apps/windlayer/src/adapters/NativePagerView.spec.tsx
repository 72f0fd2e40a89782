import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { NativePagerView } from './NativePagerView';

function renderPager() {
  const handlers = { onPageChange: jest.fn(), onScroll: jest.fn() };
  const createPager = (pageIndex) => (
    <NativePagerView pageIndex={pageIndex} {...handlers}>
      <View />
      <View />
      <View />
    </NativePagerView>
  );
  render(createPager(1));
  const pager = screen.UNSAFE_getByType(PagerView);
  return {
    ...handlers,
    pager,
    setPage: jest.spyOn(pager.instance, 'setPage').mockImplementation(() => {}),
    setPageIndex: (pageIndex) => screen.rerender(createPager(pageIndex)),
    emit: (eventName, nativeEvent) =>
      fireEvent(pager, eventName, { nativeEvent }),
  };
}

it('opens on pageIndex without reporting a change', () => {
  const { pager, emit, onPageChange } = renderPager();
  emit('pageSelected', { position: 1 });
  expect(pager.props.initialPage).toBe(1);
  expect(onPageChange).not.toHaveBeenCalled();
});

it('keeps the last page attached while the first one shows', () => {
  expect(renderPager().pager.props.offscreenPageLimit).toBe(2);
});

it('scrolls when pageIndex changes', () => {
  const { setPageIndex, setPage } = renderPager();
  setPageIndex(2);
  expect(setPage.mock.calls).toEqual([[2]]);
});

it('reports a swipe, and does not scroll again when pageIndex follows', () => {
  const { emit, onPageChange, setPageIndex, setPage } = renderPager();
  emit('pageSelected', { position: 0 });
  setPageIndex(0);
  expect(onPageChange.mock.calls).toEqual([[0]]);
  expect(setPage).not.toHaveBeenCalled();
});

it('reports a fractional position between two pages', () => {
  const { emit, onScroll } = renderPager();
  emit('pageScroll', { position: 1, offset: 0.25 });
  expect(onScroll).toHaveBeenCalledWith(1.25);
});
