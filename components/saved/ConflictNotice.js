import { useDismissConflict, useKeepConflictAsCopy } from '../../hooks/useConflicts';
import { describeConflict } from '../../utils/describeSync';
import { displayToast } from '../../utils/displayToast';
import { displayWriteFailure } from '../../utils/displayWriteFailure';
import Notice from '../ui/Notice';
import TextButton from '../ui/TextButton';

/** @param {{conflict: import('../../services/database/conflictRepository').Conflict}} props */
export default function ConflictNotice({ conflict }) {
  const keepAsCopy = useKeepConflictAsCopy();
  const dismiss = useDismissConflict();
  const isBusy = keepAsCopy.isPending || dismiss.isPending;
  const hasLosingContent = !conflict.losingRecord.deleted;

  // Success unmounts this notice, which would cancel the callbacks of `mutate`.
  function keepLosingEdit() {
    keepAsCopy
      .mutateAsync(conflict.id)
      .then((copy) => copy && displayToast(`Kept yours as “${copy.name}”`), displayWriteFailure);
  }

  return (
    <Notice tone="warning" icon="call-split" message={describeConflict(conflict)}>
      {hasLosingContent && (
        <TextButton label="Keep mine as a copy" disabled={isBusy} onPress={keepLosingEdit} />
      )}
      <TextButton
        label={hasLosingContent ? 'Discard mine' : 'Got it'}
        tone="secondary"
        disabled={isBusy}
        onPress={() => dismiss.mutate(conflict.id, { onError: displayWriteFailure })}
      />
    </Notice>
  );
}
