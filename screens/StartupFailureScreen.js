import ScreenFrame from '../components/layout/ScreenFrame';
import EmptyState from '../components/ui/EmptyState';

const FAILURES = {
  other_tab: {
    icon: 'tab',
    title: 'Kitted is open in another tab',
    message: 'Your builds are safe. Kitted works in one tab at a time.',
    actionLabel: 'Use here',
  },
  storage_unavailable: {
    icon: 'database-alert',
    title: 'Kitted can’t open its storage',
    message:
      'Nothing has been deleted. Check that this device has free space, that Kitted is up to date, and that you aren’t browsing privately.',
    actionLabel: 'Try again',
  },
  insecure_context: {
    icon: 'lock-alert',
    title: 'Open the secure address',
    message:
      'Your browser only lets Kitted keep your builds at an address that starts with https://. Change the address, then try again.',
  },
};

export default function StartupFailureScreen({ status, onRetry }) {
  return (
    <ScreenFrame title="Kitted">
      <EmptyState {...FAILURES[status]} onAction={onRetry} />
    </ScreenFrame>
  );
}
