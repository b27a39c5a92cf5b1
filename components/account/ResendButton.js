import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import TextButton from '../ui/TextButton';

const RESEND_DELAY_SECONDS = 30;

/** Disabled for `RESEND_DELAY_SECONDS` after `sentAtMs`, which is null if nothing was sent. */
export default function ResendButton({ sentAtMs, isSending, onPress }) {
  const nowMs = useCurrentTimeMs(1000);
  // The clock can be up to one interval behind a new `sentAtMs`.
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - sentAtMs) / 1000));
  const remainingSeconds = sentAtMs === null ? 0 : RESEND_DELAY_SECONDS - elapsedSeconds;
  const isDisabled = isSending || remainingSeconds > 0;

  return (
    <TextButton
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      tone={isDisabled ? 'tertiary' : 'link'}
      disabled={isDisabled}
      onPress={onPress}
    />
  );
}
