import { useNavigation } from '@react-navigation/native';

import { createBuildStackState } from '../../constants/buildSteps';
import { useIsCompact } from '../../hooks/useLayoutDensity';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSync';
import CaseImage from '../artwork/CaseImage';
import EmptyState from '../ui/EmptyState';
import Skeleton from '../ui/Skeleton';

// An illustration, not a catalogue part: this state must render without a catalogue.
const ILLUSTRATION_SPECS = {
  heightMm: 440,
  widthMm: 230,
  depthMm: 420,
  color: 'white',
  sidePanel: 'glass',
  frontStyle: 'glass',
  fanCount: 3,
};

/** The empty list. Until an account's first sync ends, the server may still hold builds. */
export default function NoSavedBuilds() {
  const navigation = useNavigation();
  const { status } = useSession();
  const { isSyncing, lastSyncedAt } = useSyncStatus();
  const isCompact = useIsCompact();

  if (status === 'signed_out' || lastSyncedAt) {
    return (
      <EmptyState
        artwork={<CaseImage specs={ILLUSTRATION_SPECS} size={isCompact ? 140 : 210} />}
        title="No saved builds yet"
        message="Tell us what you play and get a full parts list in about a minute."
        actionLabel="Start building"
        onAction={() => navigation.navigate('BuildTab', { state: createBuildStackState('Games') })}
      />
    );
  }
  if (isSyncing) return <Skeleton label="Fetching your saved builds" />;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="Your builds haven’t arrived yet"
      message="Anything saved in your account will appear here once this device has synced."
    />
  );
}
