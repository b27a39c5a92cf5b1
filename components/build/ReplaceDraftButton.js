import { useState } from 'react';

import { useDraftSelector } from '../../hooks/useDraft';
import { useDraftSaveState } from '../../hooks/useDraftSaveState';
import { useReplaceDraft } from '../../hooks/useReplaceDraft';
import { selectGames } from '../../store/draftSelectors';
import { displayWriteFailure } from '../../utils/displayWriteFailure';
import { formatCount } from '../../utils/formatText';
import Button from '../ui/Button';
import ConfirmDialog from '../ui/ConfirmDialog';

/** A Button that gives `replacement` to `useReplaceDraft`, asking first if the draft is unsaved. */
export default function ReplaceDraftButton({ replacement, ...buttonProps }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const replaceDraft = useReplaceDraft();
  const gameCount = useDraftSelector(selectGames).length;
  const isUnsaved = useDraftSaveState().isUnsaved && gameCount > 0;

  function confirmReplacement() {
    setIsConfirming(false);
    replaceDraft.mutate(replacement, { onError: displayWriteFailure });
  }

  return (
    <>
      <Button
        onPress={isUnsaved ? () => setIsConfirming(true) : confirmReplacement}
        {...buttonProps}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Replace your unsaved build?"
          message={`The build you’re working on, with ${formatCount(gameCount, 'game')}, hasn’t been saved. This will replace it.`}
          confirmLabel="Replace"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={confirmReplacement}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
