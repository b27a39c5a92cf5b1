import { palette } from '../../styles/theme';
import { openWebPage } from '../../utils/openWebPage';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';

export default function WebPageRow({ title, detail, url }) {
  return (
    <ListRow
      role="link"
      aria-label={`${title}, ${detail}`}
      title={title}
      detail={detail}
      onPress={() => openWebPage(url)}
    >
      <Icon name="open-in-new" size={16} color={palette.link} />
    </ListRow>
  );
}
