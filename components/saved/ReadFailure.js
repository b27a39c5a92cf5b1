import { palette } from '../../styles/theme';
import EmptyState from '../ui/EmptyState';

export default function ReadFailure({ onRetry }) {
  return (
    <EmptyState
      icon="database-alert"
      iconColor={palette.error}
      title="We couldn’t read your saved builds"
      message="Nothing has been deleted. Try again, and restart Kitted if it keeps happening."
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
