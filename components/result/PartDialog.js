import { StyleSheet, View } from 'react-native';

import { CATEGORY_APPEARANCE } from '../../constants/partCategories';
import { useCatalogue } from '../../hooks/useCatalogue';
import { explainPart } from '../../recommender/explainPart';
import { listSpecifications } from '../../utils/describePart';
import { describePartChoice } from '../../utils/describePartChoice';
import { formatCalendarDate } from '../../utils/formatDate';
import { formatPounds } from '../../utils/formatMoney';
import Dialog from '../ui/Dialog';
import Typography from '../ui/Typography';
import FactList from './FactList';

function describePrice({ pricePence, retailerName, priceCheckedOn }) {
  return `${formatPounds(pricePence)} at ${retailerName} on ${formatCalendarDate(priceCheckedOn)}`;
}

function renderTopic(title, content) {
  return (
    <View style={styles.topic}>
      <Typography variant="overline" tone="tertiary" headingLevel={3}>
        {title}
      </Typography>
      {content}
    </View>
  );
}

function renderSentence(sentence) {
  return (
    <Typography key={sentence} tone="secondary">
      {sentence}
    </Typography>
  );
}

export default function PartDialog({ part, build, onClose }) {
  const { catalogueIndex } = useCatalogue();
  const explanation = catalogueIndex && explainPart(catalogueIndex, build.input, part);
  const listedPart = catalogueIndex?.partsById.get(part.id) ?? part;
  const priceSentences = [
    `Seen for ${describePrice(part)}.`,
    ...(listedPart.pricePence === part.pricePence
      ? []
      : [`Our latest price is ${describePrice(listedPart)}.`]),
    'The Buy link may go to another shop, so check the price and the exact model there.',
  ];

  return (
    <Dialog title={CATEGORY_APPEARANCE[part.category].name} onClose={onClose}>
      <View style={styles.topic}>
        <Typography variant="row" tone="link" selectable>
          {part.name}
        </Typography>
        <Typography>{CATEGORY_APPEARANCE[part.category].purpose}</Typography>
      </View>
      {renderTopic(
        'Why this one',
        describePartChoice(part, build, explanation).map(renderSentence),
      )}
      {renderTopic('Specifications', <FactList facts={listSpecifications(part)} />)}
      {renderTopic('Price', renderSentence(priceSentences.join(' ')))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  topic: { gap: 6 },
});
