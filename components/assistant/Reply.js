import { lazy, Suspense } from 'react';
import { View } from 'react-native';

import { messageStyles } from './messageStyles';
import PlainText from './PlainText';

// The parser is a separate chunk on the web. It downloads with this tab, ahead of the first reply.
const markdownModule = import('./MarkdownText').catch(() => ({ default: PlainText }));
const MarkdownText = lazy(() => markdownModule);

export default function Reply({ text }) {
  return (
    <View style={messageStyles.replyBubble}>
      <Suspense fallback={<PlainText text={text} />}>
        <MarkdownText text={text} />
      </Suspense>
    </View>
  );
}
