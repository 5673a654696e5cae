import { act, renderHook, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { usePagedList } from './useStoredData';

async function renderList(rows) {
  const loadPage = jest.fn(async ({ offset, limit }) => rows.slice(offset, offset + limit));
  const view = renderHook(({ revision }) => usePagedList(loadPage, revision), {
    initialProps: { revision: 0 },
  });
  await waitFor(() => expect(view.result.current.items).toHaveLength(30));
  return { ...view, loadPage };
}

test('loads only the next page when the list reaches its end', async () => {
  const { result, loadPage } = await renderList(range(5000));

  await act(async () => result.current.loadMore());

  expect(result.current.items).toEqual(range(60));
  expect(loadPage).toHaveBeenLastCalledWith({ offset: 30, limit: 30 });
});

test('a new revision reloads the rows on screen', async () => {
  const rows = range(1, 5000);
  const { result, rerender } = await renderList(rows);

  rows.unshift(0);
  await act(async () => rerender({ revision: 1 }));

  expect(result.current.items).toEqual(range(30));
});
