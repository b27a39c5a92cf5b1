import { StyleSheet, Text, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { fontFamilies, palette, radii, textStyles } from '../../styles/theme';
import { messageStyles } from './messageStyles';

const PARSER = MarkdownIt({ html: false, linkify: false });

// A model's output is untrusted, so it may not load or open any address.
const RULES = {
  image: () => null,
  link: (node, children) => <Text key={node.key}>{children}</Text>,
  blocklink: (node, children) => <View key={node.key}>{children}</View>,
};

/** Markdown in the app's type and colours, without images, HTML or tappable links. */
export default function MarkdownText({ text }) {
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={styles} mergeStyle={false}>
      {text}
    </Markdown>
  );
}

const codeBlock = { padding: 10, borderRadius: radii.chip, backgroundColor: palette.background };
const listMarker = { minWidth: 18, marginRight: 2, color: palette.link };

// Keyed by the library's node types. A type that is absent keeps the library's layout.
const styles = StyleSheet.create({
  body: { ...StyleSheet.flatten(messageStyles.text), gap: 8 },
  paragraph: { flexDirection: 'row', flexWrap: 'wrap' },
  // Lets a word that is longer than the bubble wrap on the web.
  textgroup: { minWidth: 0 },
  heading1: textStyles.section,
  heading2: textStyles.section,
  heading3: textStyles.row,
  heading4: textStyles.row,
  heading5: textStyles.row,
  heading6: textStyles.row,
  strong: { fontFamily: fontFamilies.bold },
  link: {},
  bullet_list: { gap: 4 },
  ordered_list: { gap: 4 },
  bullet_list_icon: { ...listMarker, fontFamily: fontFamilies.bold },
  ordered_list_icon: listMarker,
  blockquote: { paddingLeft: 10, borderLeftWidth: 3, borderColor: palette.selection },
  code_inline: { backgroundColor: palette.background },
  code_block: codeBlock,
  fence: codeBlock,
  hr: { height: 1, backgroundColor: palette.strongBorder },
  table: textStyles.caption,
  thead: textStyles.label,
  tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.strongBorder },
});
