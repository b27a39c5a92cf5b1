import { getAdvice } from '../../recommender/getAdvice';
import { recommendBuild } from '../../recommender/recommendBuild';
import { describeAdvice } from '../../utils/describeAdvice';
import Notice from '../ui/Notice';
import TextButton from '../ui/TextButton';

export default function AdviceNotice({ catalogueIndex, build, budgetPence, onChange }) {
  const advice = getAdvice(catalogueIndex, build.input, budgetPence);
  if (!advice) return null;

  const { inputChange } = advice;
  const { predictions } = recommendBuild(catalogueIndex, { ...build.input, ...inputChange });
  const { tone, message, actionLabel } = describeAdvice(advice, build, predictions);

  return (
    <Notice tone={tone} icon="lightbulb-on" message={message}>
      {inputChange && <TextButton label={actionLabel} onPress={() => onChange(inputChange)} />}
    </Notice>
  );
}
