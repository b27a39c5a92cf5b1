import { View } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';
import Button from '../ui/Button';
import IconBadge from '../ui/IconBadge';
import Typography from '../ui/Typography';
import AccountCard from './AccountCard';

export default function SignInCard({ onSignIn }) {
  return (
    <AccountCard>
      <IconBadge icon="cloud-sync" size={52} />
      <View style={layoutStyles.stack}>
        <Typography variant="figure" headingLevel={2}>
          Your builds on every device
        </Typography>
        <Typography tone="secondary">
          Sign in to keep your saved builds in step between your phone and the web. We email you a
          code, so there’s no password. Everything else works without an account.
        </Typography>
      </View>
      <Button icon="login" label="Sign in" onPress={onSignIn} />
    </AccountCard>
  );
}
