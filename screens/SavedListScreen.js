import ScreenFrame from '../components/layout/ScreenFrame';
import ReadFailure from '../components/saved/ReadFailure';
import SavedBuildList from '../components/saved/SavedBuildList';
import SyncIndicator from '../components/saved/SyncIndicator';
import Skeleton from '../components/ui/Skeleton';
import { useConflicts } from '../hooks/useConflicts';
import { useSavedBuilds } from '../hooks/useSavedBuilds';

export default function SavedListScreen() {
  const builds = useSavedBuilds();
  const conflicts = useConflicts();

  function retryReads() {
    builds.refetch();
    conflicts.refetch();
  }

  function renderContent() {
    if (builds.isError || conflicts.isError) return <ReadFailure onRetry={retryReads} />;
    if (!builds.data || !conflicts.data) return <Skeleton label="Loading your saved builds" />;
    return <SavedBuildList builds={builds.data} conflicts={conflicts.data} />;
  }

  return (
    <ScreenFrame title="Saved builds" accessory={<SyncIndicator />}>
      {renderContent()}
    </ScreenFrame>
  );
}
