import { useNavigation } from '@react-navigation/native';

import { BUILD_STEPS } from '../../constants/buildSteps';
import Notice from '../ui/Notice';
import TextButton from '../ui/TextButton';

export default function EditingNotice({ name }) {
  const navigation = useNavigation();
  return (
    <Notice
      icon="pencil"
      message={`You’re editing “${name}”, worked out again with today’s parts and prices. Change a step, then save.`}
    >
      {BUILD_STEPS.map((step) => (
        <TextButton
          key={step}
          label={step}
          aria-label={`Change ${step.toLowerCase()}`}
          onPress={() => navigation.popTo(step)}
        />
      ))}
    </Notice>
  );
}
