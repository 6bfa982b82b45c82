// ─── Test: searching a list that is too long to page through ─────────────────

import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { searchKeysFor } from '#domain/search';
import { queryClient } from '../../../services/data/queryClient';
import { useSearchedList } from '../useSearchedList';

const mockAsked = [];

jest.mock('../../../services/data/pagedListener', () => ({
  watchPages(query, _pageSize, observer) {
    mockAsked.push({ key: query.where?.[0][2] ?? '', observer });
    return { loadMore() {}, stop() {} };
  },
}));

const PAGE = 2;
const NAMES = ['Ada', 'Alisa', 'Rosa', 'Sandoval', 'Santos', 'Zofia'];
const from = { path: 'people' };
const PEOPLE = {
  all: { from },
  withKey: (key) => ({ from, where: [['searchKeys', 'array-contains', key]] }),
  textOf: ({ id }) => id,
};

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const askedKeys = () => mockAsked.map(({ key }) => key).filter(Boolean);

async function answer(key) {
  const found = NAMES.filter((name) => !key || searchKeysFor(name).includes(key));
  const rows = found.slice(0, PAGE).map((id) => ({ id }));
  const { observer } = mockAsked.findLast((asked) => asked.key === key);
  await act(async () => observer.next({ rows, hasMore: found.length > PAGE }));
  await wait(1000);
}

async function openSearch() {
  const { result, rerender } = renderHook((search) => useSearchedList(PEOPLE, search), {
    initialProps: '',
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  await answer('');
  return {
    result,
    shown: () => result.current.rows.map(({ id }) => id),
    async type(search) {
      rerender(search);
      await wait(1);
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.clear();
  mockAsked.length = 0;
});

test('once an answer is complete, further letters are answered on the device', async () => {
  const { type, shown } = await openSearch();
  await type('san');
  await answer('san');
  expect(shown()).toEqual(['Sandoval', 'Santos']);

  await type('sandov');
  expect(shown()).toEqual(['Sandoval']);
  await wait(1000);
  expect(askedKeys()).toEqual(['san']);
});

test('an answer with more pages never stands for a longer search', async () => {
  const { type, shown, result } = await openSearch();
  await type('sa');
  await answer('sa');
  expect(result.current.hasMore).toBe(true);

  await type('sant');
  expect(result.current).toMatchObject({ rows: [], loading: true });
  await answer('sant');
  expect(shown()).toEqual(['Santos']);
  expect(askedKeys()).toEqual(['sa', 'sant']);
});

test('with no answer, it finds what the device has, and never says that there is nobody', async () => {
  const { type, shown, result } = await openSearch();
  await type('sa');
  await answer('sa');

  await type('osa');
  expect(shown()).toEqual(['Rosa']);
  await type('ada');
  expect(shown()).toEqual(['Ada']);
  await type('zofia');
  expect(result.current).toMatchObject({ rows: [], loading: true });
});

test('fast typing asks for its first letter and its last', async () => {
  const { type } = await openSearch();
  for (const search of ['z', 'zo', 'zof', 'zofi']) await type(search);
  await wait(1000);
  expect(askedKeys()).toEqual(['z', 'zofi']);
});
