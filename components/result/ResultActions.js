import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { TIER_APPEARANCE } from '../../constants/tierAppearance';
import { useDraftSaveState } from '../../hooks/useDraftSaveState';
import { useOpenSavedBuild } from '../../hooks/useOpenSavedBuild';
import { useSaveBuild } from '../../hooks/useSavedBuilds';
import { selectDraft } from '../../store/draftSelectors';
import { draftSaved } from '../../store/draftSlice';
import { layoutStyles } from '../../styles/layoutStyles';
import { displayToast } from '../../utils/displayToast';
import { BUILD_NAME_LIMITS } from '../../utils/validateName';
import ActionBar from '../layout/ActionBar';
import Button from '../ui/Button';
import NameDialog from '../ui/NameDialog';
import AskAssistantButton from './AskAssistantButton';

export default function ResultActions({ build }) {
  const openSavedBuild = useOpenSavedBuild();
  const dispatch = useDispatch();
  const { id: draftId, editOrigin } = useSelector(selectDraft);
  const { savedBuildId } = useDraftSaveState();
  const saveBuild = useSaveBuild();
  const [isNaming, setIsNaming] = useState(false);

  async function saveDraft(name) {
    const saved = await saveBuild.mutateAsync({ draftId, name, content: build, editOrigin });
    dispatch(draftSaved(saved.build.id));
    displayToast(
      saved.wasSavedAsCopy
        ? `The original changed or was deleted while you were editing, so we saved “${name}” as a new build.`
        : `Saved “${name}”`,
    );
  }

  return (
    <ActionBar>
      <AskAssistantButton buildId={savedBuildId ?? draftId} />
      <Button
        icon={savedBuildId ? 'bookmark-check' : 'bookmark'}
        label={savedBuildId ? 'View saved' : 'Save'}
        onPress={() => (savedBuildId ? openSavedBuild(savedBuildId) : setIsNaming(true))}
        style={layoutStyles.fill}
      />
      {isNaming && (
        <NameDialog
          title={editOrigin ? 'Save your changes' : 'Name this build'}
          label="Build name"
          initialName={
            editOrigin?.name ?? `${TIER_APPEARANCE[build.tier].name} ${build.input.resolution}`
          }
          limits={BUILD_NAME_LIMITS}
          confirmLabel="Save build"
          onSubmit={saveDraft}
          onClose={() => setIsNaming(false)}
        />
      )}
    </ActionBar>
  );
}
