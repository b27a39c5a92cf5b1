import ScreenFrame from '../components/layout/ScreenFrame';
import BuildDetails from '../components/result/BuildDetails';
import ShareButton from '../components/result/ShareButton';
import ReadFailure from '../components/saved/ReadFailure';
import SavedBuildFooter from '../components/saved/SavedBuildFooter';
import SavedBuildNotices from '../components/saved/SavedBuildNotices';
import SavedBuildToolbar from '../components/saved/SavedBuildToolbar';
import EmptyState from '../components/ui/EmptyState';
import Skeleton from '../components/ui/Skeleton';
import { useDeleteBuild, useSavedBuild } from '../hooks/useSavedBuilds';

export default function SavedBuildScreen({ navigation, route }) {
  const { data: build, isPending, isError, refetch } = useSavedBuild(route.params.buildId);
  const deletion = useDeleteBuild();
  const returnToList = () => navigation.popTo('SavedList');

  function renderWithoutBuild() {
    if (isError) return <ReadFailure onRetry={refetch} />;
    if (isPending) return <Skeleton label="Loading your build" />;
    // The user's own deletion closes this screen and needs no explanation.
    if (deletion.isPending || deletion.isSuccess) return null;
    return (
      <EmptyState
        icon="bookmark-off"
        title="This build isn’t here"
        message="It may have been deleted on another device, or belong to an account that isn’t signed in here."
        actionLabel="See saved builds"
        onAction={returnToList}
      />
    );
  }

  if (!build || isError) {
    return (
      <ScreenFrame title="Saved build" onBack={returnToList}>
        {renderWithoutBuild()}
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title={build.name}
      onBack={returnToList}
      accessory={<ShareButton build={build} />}
      footer={<SavedBuildFooter build={build} />}
    >
      <BuildDetails
        key={build.id}
        build={build}
        totalLabel="Total when saved"
        notices={
          <>
            <SavedBuildToolbar build={build} deletion={deletion} />
            <SavedBuildNotices build={build} />
          </>
        }
      />
    </ScreenFrame>
  );
}
