function groupBy(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(record);
  }
  return [...groups];
}

/** @returns {{name: string, siteUrl: string, reviewCount: number}[]} most reviews first */
export function listPublishers(catalogueIndex) {
  return groupBy(catalogueIndex.conditionsById.values(), ({ publisher }) => publisher)
    .map(([name, conditions]) => ({
      name,
      siteUrl: new URL(conditions[0].url).origin,
      reviewCount: new Set(conditions.map(({ url }) => url)).size,
    }))
    .sort((first, second) => second.reviewCount - first.reviewCount);
}

/** @returns {{name: string, priceCount: number}[]} most prices first */
export function listRetailers(catalogueIndex) {
  return groupBy(catalogueIndex.partsById.values(), ({ retailerName }) => retailerName)
    .map(([name, parts]) => ({ name, priceCount: parts.length }))
    .sort((first, second) => second.priceCount - first.priceCount);
}
