import { createElement, useImperativeHandle } from 'react';
import { View } from 'react-native';

interface Pager {
  select(page: number): void;
}

/** The pager under the map's top tabs. Like the real one, it reports each page that it is sent to. */
function MockPager({ ref, onPageSelected, children }: any) {
  useImperativeHandle(ref, (): Pager => ({ select: (position) => onPageSelected({ nativeEvent: { position } }) }));
  return createElement(View, null, children);
}

function mockPagerSpec() {
  const setPage = (pager: Pager, page: number) => pager.select(page);
  return { __esModule: true, default: MockPager, Commands: { setPage, setPageWithoutAnimation: setPage } };
}

jest.mock('react-native-pager-view/src/PagerViewNativeComponent', () => mockPagerSpec());
