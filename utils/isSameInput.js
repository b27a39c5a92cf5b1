const CHOICE_FIELDS = ['resolution', 'streaming', 'storageTb', 'caseId', 'tierChoice', 'igpuMode'];

/** Compares two `BuildInput` values, ignoring the order of their games. */
export function isSameInput(first, second) {
  return (
    CHOICE_FIELDS.every((field) => first[field] === second[field]) &&
    first.gameIds.length === second.gameIds.length &&
    first.gameIds.every((id) => second.gameIds.includes(id))
  );
}
