import { useAnnouncement } from '../../hooks/useAnnouncement';
import Typography from './Typography';

/** An error beside the item that it concerns, announced when it appears. */
export default function ErrorText({ children }) {
  useAnnouncement(children);
  return (
    <Typography role="alert" accessibilityLiveRegion="assertive" variant="caption" tone="error">
      {children}
    </Typography>
  );
}
