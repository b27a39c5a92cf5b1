import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { BUILD_STEPS } from '../../constants/buildSteps';
import { useDraftSaveState } from '../../hooks/useDraftSaveState';
import { useOpenSavedBuild } from '../../hooks/useOpenSavedBuild';
import { useReplaceDraft } from '../../hooks/useReplaceDraft';
import { selectDraft } from '../../store/draftSelectors';
import ConfirmDialog from '../ui/ConfirmDialog';
import Notice from '../ui/Notice';
import TextButton from '../ui/TextButton';

export default function EditingNotice({ name }) {
  const navigation = useNavigation();
  const { editOrigin } = useSelector(selectDraft);
  const { isUnsaved } = useDraftSaveState();
  const replaceDraft = useReplaceDraft();
  const openSavedBuild = useOpenSavedBuild();
  const [isConfirming, setIsConfirming] = useState(false);

  // Success unmounts this notice, which would cancel the callbacks of `mutate`.
  async function cancelEditing() {
    setIsConfirming(false);
    await replaceDraft.mutateAsync({});
    openSavedBuild(editOrigin.id);
  }

  return (
    <>
      <Notice
        icon="pencil"
        message={`You’re editing “${name}”, worked out again with today’s parts and prices. Change a step, then save.`}
      >
        {BUILD_STEPS.map((step) => (
          <TextButton
            key={step}
            label={step}
            aria-label={`Change ${step.toLowerCase()}`}
            onPress={() => navigation.popTo(step)}
          />
        ))}
        <TextButton
          label="Cancel editing"
          tone="secondary"
          onPress={isUnsaved ? () => setIsConfirming(true) : cancelEditing}
        />
      </Notice>
      {isConfirming && (
        <ConfirmDialog
          title="Discard your changes?"
          message={`This version of “${name}” hasn’t been saved, and you can’t get it back.`}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={cancelEditing}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
