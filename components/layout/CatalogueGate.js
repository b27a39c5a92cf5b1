import { useMutation } from '@tanstack/react-query';

import { useCatalogue } from '../../hooks/useCatalogue';
import EmptyState from '../ui/EmptyState';
import Skeleton from '../ui/Skeleton';
import ScreenFrame from './ScreenFrame';

/** Renders `children` once a catalogue is available. */
export default function CatalogueGate({ children }) {
  const { status, refresh } = useCatalogue();
  const download = useMutation({ mutationFn: refresh });

  if (status === 'ready') return children;
  return (
    <ScreenFrame title="Kitted">
      {status === 'loading' ? (
        <Skeleton label="Downloading games and parts" />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title="Connect once to download parts"
          message="Kitted needs the internet for a moment to fetch games, parts and prices. After that you can build offline."
          actionLabel="Try again"
          isBusy={download.isPending}
          onAction={() => download.mutate()}
        />
      )}
    </ScreenFrame>
  );
}
