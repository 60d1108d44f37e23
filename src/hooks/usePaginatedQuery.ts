import { type QueryKey, useInfiniteQuery } from '@tanstack/react-query';

type Page<Item> = { items: Item[]; nextCursor?: string };

/** Reads a cursor-paginated route. `data` holds the items of all pages loaded so far. */
export function usePaginatedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // A cached list would refetch every loaded page when its screen opens again.
    gcTime: 0,
  });

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, loadNextPage };
}
