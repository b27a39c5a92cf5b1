import { ScrollView } from 'react-native';

import { layoutStyles } from '../../styles/layoutStyles';

/** A screen's scrolling content, with the standard gutter and spacing. */
export default function ScrollContent(scrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.screenContent}
      {...scrollViewProps}
    />
  );
}
