import {
  buildRenamed,
  createDraft,
  draftReducer,
  draftReplaced,
  draftSaved,
  inputChanged,
} from '../../store/draftSlice';
import { sessionChanged } from '../../store/sessionSlice';

const editOrigin = { id: 'build-1', name: 'Desk rig', updatedAt: '2027-01-10T00:00:00.000Z' };

test('counts a saved draft as unsaved again when its input changes', () => {
  const savedDraft = draftReducer(createDraft(), draftSaved('build-1'));
  const draft = draftReducer(savedDraft, inputChanged({ ...savedDraft.input, storageTb: 4 }));

  expect(draft.savedBuildId).toBeNull();
});

test('keeps the budget when the draft is replaced', () => {
  const draft = draftReducer({ ...createDraft(), budgetPence: 150_000 }, draftReplaced({}));

  expect(draft.budgetPence).toBe(150_000);
});

test('forgets the edited build at sign-out', () => {
  expect(
    draftReducer({ ...createDraft(), editOrigin }, sessionChanged(null)).editOrigin,
  ).toBeNull();
});

test('keeps the edited build when the session expires', () => {
  const expiry = sessionChanged({ userId: 'user-1', accessToken: null });

  expect(draftReducer({ ...createDraft(), editOrigin }, expiry).editOrigin).toEqual(editOrigin);
});

test('keeps an outdated edit origin when its build is renamed', () => {
  const rename = buildRenamed({
    build: { id: editOrigin.id, name: 'Loft rig', updatedAt: '2027-01-12T00:00:00.000Z' },
    previousUpdatedAt: '2027-01-11T00:00:00.000Z',
  });

  expect(draftReducer({ ...createDraft(), editOrigin }, rename).editOrigin).toEqual(editOrigin);
});
