import {
  useDeclineUploadOffer,
  useUploadAllGuestBuilds,
  useUploadOffer,
} from '../../hooks/useGuestUpload';
import { displayToast } from '../../utils/displayToast';
import { displayWriteFailure } from '../../utils/displayWriteFailure';
import { formatCount } from '../../utils/formatText';
import Notice from '../ui/Notice';
import TextButton from '../ui/TextButton';

/** Asks, after an account's first sign-in, whether to give it the guest builds. */
export default function UploadOffer() {
  const { isOffered, guestBuildCount } = useUploadOffer();
  const uploadAll = useUploadAllGuestBuilds();
  const decline = useDeclineUploadOffer();
  if (!isOffered) return null;

  const builds = formatCount(guestBuildCount, 'build');
  const isBusy = uploadAll.isPending || decline.isPending;

  function acceptOffer() {
    uploadAll.mutate(undefined, {
      onSuccess: () => displayToast(`Added ${builds} to your account`),
      onError: displayWriteFailure,
    });
  }

  return (
    <Notice
      icon="cloud-upload"
      message={`You saved ${builds} before signing in. Upload to your account to see the same builds on every device.`}
    >
      <TextButton label={`Upload ${builds}`} disabled={isBusy} onPress={acceptOffer} />
      <TextButton
        label="Not now"
        tone="secondary"
        disabled={isBusy}
        onPress={() => decline.mutate(undefined, { onError: displayWriteFailure })}
      />
    </Notice>
  );
}
