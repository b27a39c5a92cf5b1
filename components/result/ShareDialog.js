import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { Platform, Share } from 'react-native';

import { useCatalogue } from '../../hooks/useCatalogue';
import { createShareUrl, formatPartsList } from '../../utils/describeBuild';
import { displayToast } from '../../utils/displayToast';
import Card from '../ui/Card';
import Dialog from '../ui/Dialog';
import ErrorText from '../ui/ErrorText';
import ListRow from '../ui/ListRow';
import Typography from '../ui/Typography';

const HAS_SHARE_SHEET = Platform.OS !== 'web' || 'share' in navigator;

export default function ShareDialog({ build, onClose }) {
  const { catalogueIndex } = useCatalogue();
  const [hasFailed, setHasFailed] = useState(false);
  const url = createShareUrl(build);
  const partsList = formatPartsList(build, catalogueIndex);

  async function copyText(text, confirmation) {
    const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
    setHasFailed(!isCopied);
    if (!isCopied) return;
    displayToast(confirmation);
    onClose();
  }

  async function openShareSheet() {
    try {
      await Share.share({ message: partsList });
      onClose();
    } catch (error) {
      // A browser reports a dismissed sheet as an AbortError.
      setHasFailed(error.name !== 'AbortError');
    }
  }

  return (
    <Dialog title="Share this PC" onClose={onClose}>
      <Card>
        {HAS_SHARE_SHEET && (
          <ListRow
            icon="share-variant"
            title="Send to someone"
            detail="The parts list and the link, through another app"
            onPress={openShareSheet}
          />
        )}
        <ListRow
          icon="link-variant"
          title="Copy link"
          detail="Opens these choices at the latest prices. No account needed"
          onPress={() => copyText(url, 'Link copied')}
        />
        <ListRow
          icon="format-list-bulleted"
          title="Copy parts list"
          detail="Parts, prices and framerates as text"
          onPress={() => copyText(partsList, 'Parts list copied')}
        />
      </Card>
      {hasFailed && (
        <>
          <ErrorText>That didn’t work. Select this link and copy it instead.</ErrorText>
          <Typography variant="caption" selectable>
            {url}
          </Typography>
        </>
      )}
    </Dialog>
  );
}
