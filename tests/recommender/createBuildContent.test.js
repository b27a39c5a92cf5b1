import { createBuildContent } from '../../recommender/createBuildContent';
import { recommendBuild } from '../../recommender/recommendBuild';
import { createCatalogueIndex, createInput } from '../support/catalogueFactories';

const catalogueIndex = createCatalogueIndex();

function createContent(inputOverrides, games = []) {
  const input = createInput(inputOverrides);
  return createBuildContent(catalogueIndex, input, recommendBuild(catalogueIndex, input), games);
}

test('stores the parts, total and catalogue version', () => {
  expect(createContent({})).toMatchObject({
    tier: 'scout',
    partIds: { gpu: 'gpu' },
    parts: { gpu: { pricePence: 10_000 } },
    totalPence: 80_000,
    catalogueVersion: '2026-10-01-test',
  });
});

test('stores the case that was used when none was chosen', () => {
  expect(createContent({ caseId: null }).input.caseId).toBe('case');
});

test('stores integrated graphics as off where it was ignored', () => {
  expect(createContent({ igpuMode: true, tierChoice: 'raider' }).input.igpuMode).toBe(false);
});

test('stores catalogue and custom games in the order of selection', () => {
  const customGame = { id: 'custom-1', name: 'Test Arena', isCustom: true };
  expect(createContent({ gameIds: ['custom-1', 'game'] }, [customGame]).games).toEqual([
    { ...customGame, genre: null, icon: null, color: null },
    {
      id: 'game',
      name: 'game',
      isCustom: false,
      genre: 'Shooter',
      icon: 'target',
      color: '#3B6FF0',
    },
  ]);
});

test('names a game by its id when it has no record', () => {
  expect(createContent({ gameIds: ['removed'] }).games).toMatchObject([{ name: 'removed' }]);
});
