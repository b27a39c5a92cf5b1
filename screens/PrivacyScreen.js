import ScreenFrame from '../components/layout/ScreenFrame';
import ScrollContent from '../components/layout/ScrollContent';
import Card from '../components/ui/Card';
import ListRow from '../components/ui/ListRow';
import Typography from '../components/ui/Typography';

// These statements mirror the server's models and rate limits, and must change with them.
const TOPICS = [
  {
    icon: 'cellphone',
    title: 'On this device',
    detail:
      'Your saved builds, the build you’re working on, games you added and assistant chats. Without an account, we keep no copy.',
  },
  {
    icon: 'cloud-check',
    title: 'If you sign in',
    detail:
      'We keep your email address, a record of each sign-in for up to 30 days, and the builds you sync, with when they changed and a random ID for each device that changed them. Of a deleted build, only those IDs and times remain.',
  },
  {
    icon: 'email',
    title: 'Your email address',
    detail:
      'We use it only to sign you in, and pass it to our email provider to send your code. We store the code scrambled, and it expires after 10 minutes.',
  },
  {
    icon: 'message-text',
    title: 'If you ask the assistant',
    detail:
      'Your build and up to 10 recent messages go through our server to an AI model, without your email address. Our server doesn’t keep them.',
  },
  {
    icon: 'shield-check',
    title: 'To prevent abuse',
    detail:
      'We count code requests by email address for about a day. We count code and assistant requests by IP address or account for about an hour.',
  },
  {
    icon: 'cart',
    title: 'Buy links',
    detail: 'The retailer can tell that you came from Kitted, and its own privacy policy applies.',
  },
  {
    icon: 'delete',
    title: 'Deleting your data',
    detail:
      'Delete account data, in Account, removes your email address, sign-ins and builds from our server straight away.',
  },
];

export default function PrivacyScreen({ navigation }) {
  return (
    <ScreenFrame title="Your privacy" onBack={navigation.goBack}>
      <ScrollContent tabIndex={0}>
        <Typography tone="secondary">
          Kitted has no analytics or tracking, and you can use it without an account.
        </Typography>
        <Card>
          {TOPICS.map((topic) => (
            <ListRow key={topic.title} accessible {...topic} />
          ))}
        </Card>
      </ScrollContent>
    </ScreenFrame>
  );
}
