import { useNavigation } from '@react-navigation/native';

import { AFFILIATE_DISCLOSURE } from '../../constants/notices';
import { useCatalogue } from '../../hooks/useCatalogue';
import { palette } from '../../styles/theme';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

const PAGES = [
  { routeName: 'DataSources', title: 'Where our numbers come from', icon: 'chart-bar' },
  { routeName: 'Privacy', title: 'Your privacy', icon: 'shield-lock' },
];

export default function AboutCard() {
  const navigation = useNavigation();
  const { catalogueIndex } = useCatalogue();
  return (
    <Card>
      <ListRow
        accessible
        icon="database"
        iconColor={palette.teal}
        title="Catalogue version"
        detail={catalogueIndex?.version ?? 'Not downloaded yet'}
      />
      {PAGES.map(({ routeName, title, icon }) => (
        <ListRow
          key={routeName}
          aria-label={title}
          icon={icon}
          title={title}
          onPress={() => navigation.navigate(routeName)}
        >
          <Icon name="chevron-right" color={palette.tertiary} />
        </ListRow>
      ))}
      <ListRow accessible title="How Kitted stays free" detail={AFFILIATE_DISCLOSURE} />
    </Card>
  );
}
