import { useIsOnline } from '../../hooks/useIsOnline';
import { layoutStyles } from '../../styles/layoutStyles';
import ActionBar from '../layout/ActionBar';
import ScreenFrame from '../layout/ScreenFrame';
import ScrollContent from '../layout/ScrollContent';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import Typography from '../ui/Typography';

/** One step of signing in. Its button stays above the keyboard. */
export default function SignInFrame({
  heading,
  explanation,
  submitLabel,
  isBusy,
  onSubmit,
  onBack,
  children,
}) {
  const isOnline = useIsOnline();
  return (
    <ScreenFrame
      title="Sign in"
      onBack={onBack}
      footer={
        <ActionBar>
          <Button
            label={submitLabel}
            isBusy={isBusy}
            onPress={onSubmit}
            style={layoutStyles.fill}
          />
        </ActionBar>
      }
    >
      <ScrollContent>
        <Typography variant="title" headingLevel={2}>
          {heading}
        </Typography>
        <Typography tone="secondary">{explanation}</Typography>
        {!isOnline && (
          <Notice
            tone="warning"
            icon="wifi-off"
            message="You’re offline. Connect to the internet to sign in."
          />
        )}
        {children}
      </ScrollContent>
    </ScreenFrame>
  );
}
