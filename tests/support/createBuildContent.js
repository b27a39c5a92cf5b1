import catalogue from '../fixtures/catalogue.json';

/** Returns a BuildContent in the wire format, for tests that do not depend on the parts chosen. */
export function createBuildContent(fields) {
  const parts = Object.fromEntries(catalogue.parts.map((part) => [part.category, part]));
  const game = { id: 'custom-1', name: 'Test Arena', isCustom: true };
  return {
    input: {
      gameIds: [game.id],
      resolution: '1440p',
      streaming: false,
      storageTb: parts.storage.specs.capacityTb,
      caseId: parts.case.id,
      tierChoice: 'auto',
      igpuMode: false,
    },
    tier: 'vanguard',
    partIds: Object.fromEntries(Object.values(parts).map(({ category, id }) => [category, id])),
    parts,
    games: [{ ...game, genre: null, icon: null, color: null }],
    totalPence: Object.values(parts).reduce((sum, part) => sum + part.pricePence, 0),
    predictions: [
      { gameId: game.id, fps: null, estimationMethod: null, conditions: null, frameCapFps: null },
    ],
    catalogueVersion: catalogue.version,
    ...fields,
  };
}
