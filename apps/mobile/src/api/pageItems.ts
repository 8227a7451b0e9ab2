import type { Page } from '@escape-room/contract';
import type { InfiniteData } from '@tanstack/react-query';

export function listPageItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

export function filterPageItems<PageData extends Page<unknown>>(
  data: InfiniteData<PageData>,
  isKept: (item: PageData['items'][number]) => boolean,
): InfiniteData<PageData> {
  const pages = data.pages.map((page) => ({ ...page, items: page.items.filter(isKept) }));
  return { ...data, pages };
}
