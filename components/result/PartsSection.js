import { useState } from 'react';
import { View } from 'react-native';

import { AFFILIATE_DISCLOSURE } from '../../constants/notices';
import { useCatalogue } from '../../hooks/useCatalogue';
import { PART_CATEGORIES } from '../../recommender/constants';
import { layoutStyles } from '../../styles/layoutStyles';
import { formatPounds } from '../../utils/formatMoney';
import Card from '../ui/Card';
import Section from '../ui/Section';
import Typography from '../ui/Typography';
import PartDialog from './PartDialog';
import PartRow from './PartRow';

export default function PartsSection({ build, totalLabel }) {
  const { catalogueIndex } = useCatalogue();
  const [openCategory, setOpenCategory] = useState(null);
  const openPart = build.parts[openCategory];

  function renderPart(category) {
    const listedPart = catalogueIndex?.partsById.get(build.partIds[category]);
    return (
      <PartRow
        key={category}
        category={category}
        part={build.parts[category]}
        buyUrl={listedPart?.affiliateUrl}
        isUnlisted={catalogueIndex !== null && !listedPart}
        onOpenDetails={() => setOpenCategory(category)}
      />
    );
  }

  return (
    <Section
      title="Parts"
      action={
        <Typography variant="caption" tone="secondary">
          Tap a part to see why
        </Typography>
      }
    >
      <Typography variant="caption" tone="secondary">
        Ad: {AFFILIATE_DISCLOSURE}
      </Typography>
      <Card>
        {PART_CATEGORIES.map(renderPart)}
        <View accessible style={[layoutStyles.spreadRow, layoutStyles.cardPadding]}>
          <Typography variant="row" tone="secondary">
            {totalLabel}
          </Typography>
          <Typography variant="figure">{formatPounds(build.totalPence)}</Typography>
        </View>
      </Card>
      {openPart && (
        <PartDialog part={openPart} build={build} onClose={() => setOpenCategory(null)} />
      )}
    </Section>
  );
}
