import {useNavigation} from '@react-navigation/native';
import BellIcon from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Text} from '../base';
import {useUnreadCount} from '../../hooks/activity/useUnread';
import {colors, radii, spacing} from '../../theme';

const MOST_SHOWN = 99;

export const Bell = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();

  return (
    <View>
      <IconButton
        icon={BellIcon}
        label={t(count > 0 ? 'activity.bell' : 'activity.title', {count})}
        onPress={() => navigation.push('Activity')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text
            variant="captionStrong"
            tone="inverse"
            numberOfLines={1}
            maxFontSizeMultiplier={1}>
            {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
});
