import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {UnreadMark} from '../components/activity/UnreadMark';
import {Avatar, Text, Touchable} from '../components/base';
import {useSession} from '../contexts/SessionContext';
import {useIsMarked} from '../hooks/activity/useUnread';
import {colors, sizes, spacing} from '../theme';
import {hidesTabBar} from './routes';
import {TABS} from './tabs';

const ICON_SIZE = 26;

export const TabBar = ({state, navigation, insets}) => {
  if (hidesTabBar(getFocusedRouteNameFromRoute(state.routes[state.index]))) {
    return null;
  }

  // A stack pops, and a list scrolls to the top, on hearing `tabPress`.
  const press = (route, selected) => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!selected && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  };

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            tab={TABS[index]}
            selected={index === state.index}
            onPress={() => press(route, index === state.index)}
          />
        ))}
      </View>
    </View>
  );
};

const Tab = ({tab: {root, icon: Glyph}, selected, onPress}) => {
  const {t} = useTranslation();
  const {user} = useSession();
  const label = t(`common.tabs.${root}`);
  const isMarked = useIsMarked() && !Glyph;
  const color = selected ? colors.onDark : colors.tabIdle;

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={selected}
      accessibilityHint={isMarked ? t('activity.mark') : undefined}
      // The bar can't grow with the font, so iOS enlarges a tab that is held.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}>
      {Glyph ? (
        <Glyph aria-hidden size={ICON_SIZE} color={color} />
      ) : (
        <View>
          <Avatar person={user} size={ICON_SIZE} />
          <UnreadMark style={styles.mark} />
        </View>
      )}
      <Text
        variant="tab"
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={[{color}, selected && styles.selected]}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.tabBar,
  },
  tabs: {
    flexDirection: 'row',
    height: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.tabBarLine,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingTop: spacing.xs,
  },
  mark: {
    top: -3,
    right: -6,
    borderColor: colors.tabBar,
    backgroundColor: colors.onDarkBrand,
  },
  selected: {fontWeight: '700'},
});
