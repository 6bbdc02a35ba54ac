// A query's data is pages, one page with `items`, an array, or a single record.

export const pagesOf = data => data?.pages ?? [];

export function recordsIn(data) {
  if (!data) {
    return [];
  }
  if (data.pages) {
    return data.pages.flatMap(recordsIn);
  }
  return data.items ?? (Array.isArray(data) ? data : [data]);
}

function mapKept(list, change) {
  const changed = list.map(change);
  return changed.some((item, index) => item !== list[index])
    ? changed.filter(Boolean)
    : list;
}

/** What `change` leaves alone keeps its identity, and null takes a record out of a list. */
export function mapRecords(data, change) {
  if (data.pages) {
    const pages = mapKept(data.pages, page => mapRecords(page, change));
    return pages === data.pages ? data : {...data, pages};
  }
  if (data.items) {
    const items = mapKept(data.items, change);
    return items === data.items ? data : {...data, items};
  }
  return Array.isArray(data) ? mapKept(data, change) : (change(data) ?? data);
}

/** A paged list with `record` at its head, and nowhere else. */
export function withFirst(data, record) {
  const [first, ...rest] = mapRecords(data, other =>
    other.id === record.id ? null : other,
  ).pages;
  return {
    ...data,
    pages: [{...first, items: [record, ...first.items]}, ...rest],
  };
}

export const onlyFirstPage = ({pages, pageParams}) => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});
