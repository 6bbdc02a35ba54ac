import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Dot, Text, Touchable} from '../components/base';
import {useSession} from '../contexts/SessionContext';
import {useIsMarked} from '../hooks/activity/useUnread';
import {useHasOverdueCare} from '../hooks/calendar/useNextCare';
import {colors, sizes, spacing} from '../theme';
import {hidesTabBar} from './routes';
import {TABS} from './tabs';

const ICON_SIZE = 26;

export const TabBar = ({state, navigation, insets}) => {
  const {t} = useTranslation();
  const marks = {
    Horses: useHasOverdueCare() && {
      label: t('calendar.diary.overdueMark'),
      color: colors.onDarkDanger,
    },
    Profile: useIsMarked() && {
      label: t('activity.mark'),
      color: colors.onDarkBrand,
    },
  };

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
            mark={marks[TABS[index].root]}
            selected={index === state.index}
            onPress={() => press(route, index === state.index)}
          />
        ))}
      </View>
    </View>
  );
};

const Tab = ({tab: {root, icon: Glyph}, mark, selected, onPress}) => {
  const {t} = useTranslation();
  const {user} = useSession();
  const label = t(`common.tabs.${root}`);
  const color = selected ? colors.onDark : colors.tabIdle;

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={selected}
      accessibilityHint={mark ? mark.label : undefined}
      // The bar can't grow with the font, so iOS enlarges a tab that is held.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}>
      <View>
        {Glyph ? (
          <Glyph aria-hidden size={ICON_SIZE} color={color} />
        ) : (
          <Avatar person={user} size={ICON_SIZE} />
        )}
        {mark && (
          <Dot
            label={mark.label}
            style={[styles.mark, {backgroundColor: mark.color}]}
          />
        )}
      </View>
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
  },
  selected: {fontWeight: '700'},
});
