import { groupBy } from '../recommender/collections';

/** @returns {{name: string, siteUrl: string, reviewCount: number}[]} most reviews first */
export function listPublishers(catalogueIndex) {
  const groups = groupBy(catalogueIndex.conditionsById.values(), ({ publisher }) => publisher);
  return [...groups]
    .map(([name, conditions]) => ({
      name,
      siteUrl: new URL(conditions[0].url).origin,
      reviewCount: new Set(conditions.map(({ url }) => url)).size,
    }))
    .sort((first, second) => second.reviewCount - first.reviewCount);
}

/** @returns {{name: string, priceCount: number}[]} most prices first */
export function listRetailers(catalogueIndex) {
  const groups = groupBy(catalogueIndex.partsById.values(), ({ retailerName }) => retailerName);
  return [...groups]
    .map(([name, parts]) => ({ name, priceCount: parts.length }))
    .sort((first, second) => second.priceCount - first.priceCount);
}
