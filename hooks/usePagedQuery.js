import { useInfiniteQuery } from '@tanstack/react-query';

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/** Reads an `{ items, nextCursor }` list through `fetchPage(cursor)`. `data` is the loaded items. */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...queryOptions,
  });
}
