import React from 'react';
import {View} from 'react-native';
import {AppText} from '../components/common/AppText';
import {Icon} from '../components/common/Icon';
import {Touchable} from '../components/common/Touchable';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {useTabBarLayout} from '../hooks/useTabBarLayout';
import {
  contentColumn,
  floatingShadow,
  GUTTER,
  radii,
  TAB_BAR_HEIGHT,
} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import {ROUTES} from './routeNames';

const TAB_ICONS = {
  [ROUTES.explore]: ['compass-outline', 'compass'],
  [ROUTES.map]: ['map-outline', 'map'],
  [ROUTES.events]: ['calendar-month-outline', 'calendar-month'],
  [ROUTES.weather]: ['weather-partly-cloudy', 'weather-partly-cloudy'],
  [ROUTES.saved]: ['heart-outline', 'heart'],
};

function Tab({routeName, title, isSelected, onPress}) {
  const styles = useStyles();
  const [icon, selectedIcon] = TAB_ICONS[routeName];
  const color = isSelected ? 'action' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.icon, isSelected && styles.selectedIcon]}>
        <Icon name={isSelected ? selectedIcon : icon} size={22} color={color} />
      </View>
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {title}
      </AppText>
    </Touchable>
  );
}

/** A floating pill. It is hidden while the keyboard is up. */
export function TabBar({state, descriptors, navigation}) {
  const styles = useStyles();
  const {bottomMargin} = useTabBarLayout();
  const isKeyboardVisible = useIsKeyboardVisible();

  function selectTab(route) {
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name, route.params);
  }

  return (
    !isKeyboardVisible && (
      <View
        pointerEvents="box-none"
        style={[styles.container, {bottom: bottomMargin}]}>
        <View style={styles.column}>
          <View role="tablist" style={styles.bar}>
            {state.routes.map((route, index) => (
              <Tab
                key={route.key}
                routeName={route.name}
                title={descriptors[route.key].options.title}
                isSelected={index === state.index}
                onPress={() => selectTab(route)}
              />
            ))}
          </View>
        </View>
      </View>
    )
  );
}

const useStyles = createStylesHook(colors => ({
  container: {position: 'absolute', left: 0, right: 0},
  column: {...contentColumn, paddingHorizontal: GUTTER},
  bar: {
    ...floatingShadow,
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: 8,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Tabs grow from their content, so that the longest label fits on a narrow phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  icon: {
    width: 46,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    overflow: 'hidden',
  },
  selectedIcon: {backgroundColor: colors.actionTint},
}));
