import StepFrame from '../components/build/StepFrame';
import TargetsForm from '../components/build/TargetsForm';
import TotalFooter from '../components/build/TotalFooter';

export default function TargetsScreen({ navigation }) {
  return (
    <StepFrame
      title="Targets"
      footer={<TotalFooter onPress={() => navigation.navigate('Storage')} />}
    >
      <TargetsForm />
    </StepFrame>
  );
}
