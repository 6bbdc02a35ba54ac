import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {Button} from './Button';
import {Text} from './Text';

/** Cancel, a centred title and the screen's one `action`. */
export const ModalHeader = ({title, action, onCancel}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <Button
          variant="plain"
          tone="muted"
          title={t('common.cancel')}
          onPress={onCancel ?? (() => navigation.goBack())}
        />
      </View>
      <Text
        centred
        role="heading"
        variant="section"
        numberOfLines={2}
        style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>{action}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.formGutter,
  },
  side: {flexGrow: 1, minWidth: 88, alignItems: 'flex-start'},
  end: {alignItems: 'flex-end'},
  title: {flexShrink: 1},
});
