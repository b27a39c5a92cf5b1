/**
 * Returns the first item with the lowest value, or `undefined` for an empty array.
 *
 * @template T
 * @param {T[]} items
 * @param {(item: T) => number} getValue
 * @returns {T | undefined}
 */
export function findMinBy(items, getValue) {
  return items.reduce((best, item) => (getValue(item) < getValue(best) ? item : best), items[0]);
}

/**
 * Groups items by key, in their original order.
 *
 * @template T, K
 * @param {Iterable<T>} items
 * @param {(item: T) => K} getKey
 * @returns {Map<K, T[]>}
 */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/**
 * Wraps `compute` so that it runs once for each distinct key.
 *
 * @template T, R
 * @param {(item: T) => unknown} getKey
 * @param {(item: T) => R} compute
 * @returns {(item: T) => R}
 */
export function memoizeBy(getKey, compute) {
  const results = new Map();
  return (item) => {
    const key = getKey(item);
    if (!results.has(key)) results.set(key, compute(item));
    return results.get(key);
  };
}
