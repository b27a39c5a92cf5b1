import { useNavigation } from '@react-navigation/native';

import { useIsCompact } from '../../hooks/useLayoutDensity';
import { layoutStyles } from '../../styles/layoutStyles';
import Button from '../ui/Button';

/** Opens Assistant with a saved build or the draft attached, by its id. */
export default function AskAssistantButton({ buildId }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon={useIsCompact() ? undefined : 'message-text'}
      label="Ask assistant"
      onPress={() => navigation.navigate('AssistantTab', { buildId })}
      style={layoutStyles.fill}
    />
  );
}
