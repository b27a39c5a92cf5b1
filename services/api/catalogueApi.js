import { catalogueSchema } from './catalogueSchema';

const CATALOGUE_TIMEOUT_MS = 30_000;

/**
 * @param {import('./createApiClient').ApiClient} api
 * @param {string | undefined} cachedVersion
 * @returns {Promise<import('./schema').components['schemas']['Catalogue'] | null>} null when
 *   `cachedVersion` is the published version
 */
export async function fetchCatalogue(api, cachedVersion) {
  try {
    const catalogue = await api.request('GET', '/catalogue', {
      params: { query: { version: cachedVersion } },
      responseSchema: catalogueSchema,
      timeoutMs: CATALOGUE_TIMEOUT_MS,
    });
    return catalogue.version === cachedVersion ? null : catalogue;
  } catch (error) {
    if (error.status === 304 && cachedVersion) return null;
    throw error;
  }
}
