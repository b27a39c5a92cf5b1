import { useCatalogue } from '../../hooks/useCatalogue';
import { getCurrentCost } from '../../recommender/prices';
import { formatPounds, formatPriceDifference } from '../../utils/formatMoney';
import { formatList } from '../../utils/formatText';
import Notice from '../ui/Notice';

function describeCost({ totalPence, differencePence }) {
  const total = formatPounds(totalPence);
  if (differencePence === 0) return `At our latest prices, these parts still cost ${total}.`;
  return `At our latest prices, these parts cost ${total}: ${formatPriceDifference(differencePence)}.`;
}

function getTrendAppearance(differencePence) {
  if (differencePence === 0) return { tone: 'link', icon: 'tag-check' };
  if (differencePence < 0) return { tone: 'success', icon: 'trending-down' };
  return { tone: 'warning', icon: 'trending-up' };
}

/** What a saved build's `parts` cost in the current catalogue, and which of them it has dropped. */
export default function CurrentCostNotice({ parts }) {
  const { catalogueIndex } = useCatalogue();
  if (!catalogueIndex) {
    return (
      <Notice
        icon="cloud-download-outline"
        message="Connect once to download parts. Then you can edit this build, check its price and buy it."
      />
    );
  }

  const cost = getCurrentCost(catalogueIndex, parts);
  const unlistedNames = cost.unlistedCategories.map((category) => parts[category].name);
  if (unlistedNames.length === 0) {
    return <Notice {...getTrendAppearance(cost.differencePence)} message={describeCost(cost)} />;
  }
  return (
    <Notice
      tone="warning"
      message={`We’ve stopped listing the ${formatList(unlistedNames)}. Choose Edit to rebuild with parts you can buy. With the saved price for what’s missing, this build now comes to ${formatPounds(cost.totalPence)}.`}
    />
  );
}
