import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, palette, radii } from '../../styles/theme';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import Typography from '../ui/Typography';

/** React Navigation's `tabBar`. Each tab's options give its `tabBarLabel` and `iconName`. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  function selectTab(route, isSelected) {
    // A stack returns to its first screen when its selected tab receives this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 4) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { tabBarLabel, iconName } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const tone = isSelected ? 'text' : 'tertiary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={tabBarLabel}
              aria-selected={isSelected}
              onPress={() => selectTab(route, isSelected)}
              style={styles.tab}
            >
              <Icon name={iconName} size={24} color={palette[tone]} />
              <Typography
                variant="label"
                tone={tone}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {tabBarLabel}
              </Typography>
              <View style={[styles.underline, isSelected && styles.selectedUnderline]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.tabBar, borderTopWidth: 1, borderTopColor: palette.border },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 7, paddingBottom: 2, borderRadius: radii.chip },
  label: { fontSize: 11.5 },
  underline: { width: 36, height: 3, borderRadius: 2, marginTop: 2 },
  selectedUnderline: { backgroundColor: palette.selection },
});
