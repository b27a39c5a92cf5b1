import WebPageRow from '../components/account/WebPageRow';
import ScreenFrame from '../components/layout/ScreenFrame';
import ScrollContent from '../components/layout/ScrollContent';
import FactList from '../components/result/FactList';
import Card from '../components/ui/Card';
import Notice from '../components/ui/Notice';
import Section from '../components/ui/Section';
import Typography from '../components/ui/Typography';
import { PRICE_NOTE } from '../constants/notices';
import { useCatalogue } from '../hooks/useCatalogue';
import { formatCount } from '../utils/formatText';
import { listPublishers, listRetailers } from '../utils/listDataSources';

const OPENDB_URL = 'https://github.com/buildcores/buildcores-open-db';
const OPENDB_LICENCE_URL = 'https://opendatacommons.org/licenses/by/1-0/';

export default function DataSourcesScreen({ navigation }) {
  const { catalogueIndex } = useCatalogue();

  return (
    <ScreenFrame title="Our sources" onBack={navigation.goBack}>
      <ScrollContent>
        {!catalogueIndex && (
          <Notice message="Connect once to download parts, and we’ll list the reviewers and shops here." />
        )}
        <Section title="Framerates">
          <Typography tone="secondary">
            Every framerate starts from a published review. “Measured” means a reviewer tested the
            same graphics card model, processor and resolution as yours.
          </Typography>
          <Typography tone="secondary">
            For “Estimated”, we adjust that game’s closest results by how the cards compare across
            many games, and lower the figure if the processor would hold it back. “At least” was
            measured on slower parts than yours. If we have no test of a game, we don’t guess.
          </Typography>
          {catalogueIndex && (
            <Card>
              {listPublishers(catalogueIndex).map(({ name, siteUrl, reviewCount }) => (
                <WebPageRow
                  key={name}
                  title={name}
                  detail={formatCount(reviewCount, 'review')}
                  url={siteUrl}
                />
              ))}
            </Card>
          )}
        </Section>
        <Section title="Prices">
          <Typography tone="secondary">
            We use UK shops’ listed prices, including VAT. A price may come from a different shop
            than the Buy link: tap any part to see where and when it was seen. {PRICE_NOTE}
          </Typography>
          {catalogueIndex && (
            <FactList
              facts={listRetailers(catalogueIndex).map(({ name, priceCount }) => [
                name,
                formatCount(priceCount, 'price'),
              ])}
            />
          )}
        </Section>
        <Section title="Part specifications">
          <Typography tone="secondary">
            Contains information from BuildCores OpenDB, which is made available under the Open Data
            Commons Attribution License (ODC-By) 1.0. We corrected or completed a few values.
          </Typography>
          <Card>
            <WebPageRow title="BuildCores OpenDB" detail="The database" url={OPENDB_URL} />
            <WebPageRow title="ODC-By 1.0" detail="The licence" url={OPENDB_LICENCE_URL} />
          </Card>
        </Section>
      </ScrollContent>
    </ScreenFrame>
  );
}
