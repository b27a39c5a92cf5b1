import { useCatalogue } from '../../hooks/useCatalogue';
import { getCurrentCost } from '../../recommender/prices';
import { formatPounds, formatPriceDifference } from '../../utils/formatMoney';
import { formatList } from '../../utils/formatText';
import Notice from '../ui/Notice';

function getCostNoticeProps({ totalPence, differencePence }) {
  const total = formatPounds(totalPence);
  // Prices are shown in whole pounds, so a difference that rounds to zero is no change.
  if (Math.round(Math.abs(differencePence) / 100) === 0) {
    return { icon: 'tag-check', message: `At our latest prices, these parts still cost ${total}.` };
  }
  const message = `At our latest prices, these parts cost ${total}: ${formatPriceDifference(differencePence)} than when you saved.`;
  return differencePence < 0
    ? { tone: 'success', icon: 'trending-down', message }
    : { tone: 'warning', icon: 'trending-up', message };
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
    return <Notice {...getCostNoticeProps(cost)} />;
  }
  return (
    <Notice
      tone="warning"
      message={`We’ve stopped listing the ${formatList(unlistedNames)}. Choose Edit to rebuild with parts you can buy. With the saved price for what’s missing, this build now comes to ${formatPounds(cost.totalPence)}.`}
    />
  );
}
