import {
  useDismissDeletionNotice,
  useHasDeletionNotice,
} from '../../hooks/useAccountDeletionNotice';
import { displayWriteFailure } from '../../utils/displayWriteFailure';
import Notice from '../ui/Notice';
import TextButton from '../ui/TextButton';

export default function AccountDeletionNotice() {
  const hasNotice = useHasDeletionNotice();
  const dismissal = useDismissDeletionNotice();
  if (!hasNotice) return null;

  return (
    <Notice message="Your account data was deleted on another device, so you’ve been signed out. Your builds are still on this device.">
      <TextButton
        label="Got it"
        onPress={() => dismissal.mutate(undefined, { onError: displayWriteFailure })}
      />
    </Notice>
  );
}
