import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import {Trans, useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, SectionTitle, Segments, Text, Touchable} from '../base';
import {SparklesIcon} from '../../assets/icons';
import {useSession} from '../../contexts/SessionContext';
import {colors, radii, shadows, spacing} from '../../theme';
import {IdeaChips} from './IdeaChips';

const HUB_ADVISERS = ['coach', 'vet', 'breeding'];

/** The hub above its list of chats. `onAsk(draft)` opens a new one. */
export const AdviserWelcome = ({adviser, onChoose, onAsk}) => {
  const {t} = useTranslation();
  const {user} = useSession();
  const name =
    user.type === 'centre' ? user.displayName : user.displayName.split(' ')[0];
  const prompt = t(`advisers.${adviser}.prompt`);

  return (
    <View style={styles.welcome}>
      <Segments
        label={t('advisers.choose')}
        options={HUB_ADVISERS.map(value => ({
          value,
          label: t(`advisers.${value}.name`),
        }))}
        value={adviser}
        onChange={onChoose}
      />
      <Text role="heading" variant="name" style={styles.spaced}>
        <Trans
          i18nKey="advisers.hello"
          components={{name: <FirstName name={name} />}}
        />
        {'\n'}
        {t(`advisers.${adviser}.greeting`)}
      </Text>
      <Text tone="muted">{t(`advisers.${adviser}.intro`)}</Text>
      <Touchable label={prompt} onPress={() => onAsk()} style={styles.prompt}>
        <Icon icon={SparklesIcon} size={22} />
        <Text variant="input" tone="muted" style={styles.promptText}>
          {prompt}
        </Text>
        <View style={styles.arrow}>
          <Icon icon={ArrowRight} tone="inverse" strokeWidth={2.5} />
        </View>
      </Touchable>
      <IdeaChips adviser={adviser} onPress={onAsk} />
      <SectionTitle
        title={t('advisers.threads.title')}
        action={{
          title: t('advisers.threads.new'),
          icon: Plus,
          onPress: () => onAsk(),
        }}
        style={styles.spaced}
      />
    </View>
  );
};

// Passed as a prop, since Trans would read markup in a name.
const FirstName = ({name}) => <Text tone="brand">{name}</Text>;

const styles = StyleSheet.create({
  welcome: {gap: spacing.md, paddingTop: spacing.sm},
  spaced: {marginTop: spacing.sm},
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.xl,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    ...shadows.soft,
  },
  promptText: {flex: 1},
  arrow: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
});
