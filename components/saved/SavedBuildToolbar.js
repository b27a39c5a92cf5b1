import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEVICE_WRITE_FAILURE } from '../../constants/notices';
import { useDuplicateBuild, useRenameBuild } from '../../hooks/useSavedBuilds';
import { useSession } from '../../hooks/useSession';
import { displayToast } from '../../utils/displayToast';
import { displayWriteFailure } from '../../utils/displayWriteFailure';
import { BUILD_NAME_LIMITS } from '../../utils/validateName';
import Card from '../ui/Card';
import ConfirmDialog from '../ui/ConfirmDialog';
import NameDialog from '../ui/NameDialog';
import ToolbarButton from './ToolbarButton';
import UploadRow from './UploadRow';

/** Rename, Duplicate and Delete. `deletion` is the screen's mutation, which outlives the build. */
export default function SavedBuildToolbar({ build, deletion }) {
  const { id, name, ownerId } = build;
  const navigation = useNavigation();
  const hasAccount = useSession().status !== 'signed_out';
  const rename = useRenameBuild();
  const duplication = useDuplicateBuild();
  const [openDialog, setOpenDialog] = useState(null);

  function closeDialog() {
    setOpenDialog(null);
    if (deletion.isError) deletion.reset();
  }

  function returnToList(confirmation) {
    displayToast(confirmation);
    navigation.popTo('SavedList');
  }

  async function renameBuild(newName) {
    if (newName === name) return;
    await rename.mutateAsync({ id, name: newName });
    displayToast(`Renamed to “${newName}”`);
  }

  function duplicateBuild() {
    duplication.mutate(id, {
      onSuccess: (copy) => returnToList(`Saved “${copy.name}”`),
      onError: displayWriteFailure,
    });
  }

  function deleteBuild() {
    deletion.mutate(id, { onSuccess: () => returnToList(`Deleted “${name}”`) });
  }

  return (
    <>
      <Card>
        <View style={styles.buttons}>
          <ToolbarButton
            icon="form-textbox"
            label="Rename"
            onPress={() => setOpenDialog('rename')}
          />
          <ToolbarButton
            icon="content-copy"
            label="Duplicate"
            disabled={duplication.isPending}
            onPress={duplicateBuild}
          />
          <ToolbarButton
            icon="delete"
            label="Delete"
            tone="error"
            onPress={() => setOpenDialog('delete')}
          />
        </View>
        {hasAccount && ownerId === null && <UploadRow build={build} />}
      </Card>
      {openDialog === 'rename' && (
        <NameDialog
          title="Rename this build"
          label="Build name"
          initialName={name}
          limits={BUILD_NAME_LIMITS}
          confirmLabel="Save name"
          onSubmit={renameBuild}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title="Delete this build?"
          message={`“${name}” and its assistant chat will be deleted from ${ownerId ? 'all your devices' : 'this device'}. You can’t undo this.`}
          confirmLabel="Delete build"
          isDestructive
          isBusy={deletion.isPending}
          error={deletion.isError && DEVICE_WRITE_FAILURE}
          onConfirm={deleteBuild}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
