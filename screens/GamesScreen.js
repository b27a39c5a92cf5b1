import GamePicker from '../components/build/GamePicker';
import GamesFooter from '../components/build/GamesFooter';
import StepFrame from '../components/build/StepFrame';

export default function GamesScreen({ navigation }) {
  return (
    <StepFrame
      title="Kitted"
      footer={<GamesFooter onContinue={() => navigation.navigate('Targets')} />}
    >
      <GamePicker />
    </StepFrame>
  );
}
