import AboutCard from '../components/account/AboutCard';
import AccountDeletionNotice from '../components/account/AccountDeletionNotice';
import DeleteAccountRow from '../components/account/DeleteAccountRow';
import ProfileCard from '../components/account/ProfileCard';
import SignInCard from '../components/account/SignInCard';
import SignOutRow from '../components/account/SignOutRow';
import ScreenFrame from '../components/layout/ScreenFrame';
import ScrollContent from '../components/layout/ScrollContent';
import UploadOffer from '../components/saved/UploadOffer';
import Card from '../components/ui/Card';
import Typography from '../components/ui/Typography';
import { useSession } from '../hooks/useSession';

export default function AccountOverviewScreen({ navigation }) {
  const hasAccount = useSession().status !== 'signed_out';
  const openSignIn = () => navigation.navigate('SignIn');

  return (
    <ScreenFrame title="Account">
      <ScrollContent>
        <AccountDeletionNotice />
        {hasAccount ? <ProfileCard onSignIn={openSignIn} /> : <SignInCard onSignIn={openSignIn} />}
        <UploadOffer />
        <Typography variant="overline" tone="tertiary" headingLevel={2}>
          About
        </Typography>
        <AboutCard />
        {hasAccount && (
          <Card>
            <SignOutRow />
            <DeleteAccountRow onSignIn={openSignIn} />
          </Card>
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}
