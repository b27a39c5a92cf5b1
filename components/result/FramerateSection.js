import { useState } from 'react';

import Card from '../ui/Card';
import Section from '../ui/Section';
import TextButton from '../ui/TextButton';
import Typography from '../ui/Typography';
import FramerateRow from './FramerateRow';
import SourcesDialog from './SourcesDialog';

export default function FramerateSection({ build }) {
  const { input, games, predictions } = build;
  const [sourcedPredictions, setSourcedPredictions] = useState(null);
  const knownPredictions = predictions.filter(({ fps }) => fps !== null);
  const hasFigures = knownPredictions.length > 0;

  return (
    <Section
      title={`Your games at ${input.resolution}`}
      action={
        hasFigures && (
          <TextButton label="Sources" onPress={() => setSourcedPredictions(knownPredictions)} />
        )
      }
    >
      <Card>
        {predictions.map((prediction) => (
          <FramerateRow
            key={prediction.gameId}
            game={games.find((game) => game.id === prediction.gameId)}
            prediction={prediction}
            onPress={() => setSourcedPredictions([prediction])}
          />
        ))}
      </Card>
      {hasFigures && (
        <Typography variant="caption" tone="tertiary">
          Frames per second (fps): 60 feels smooth, 120 or more suits fast games.
          {input.streaming ? ' We took 10% off for streaming.' : ''}
        </Typography>
      )}
      {sourcedPredictions && (
        <SourcesDialog
          build={build}
          predictions={sourcedPredictions}
          onClose={() => setSourcedPredictions(null)}
        />
      )}
    </Section>
  );
}
