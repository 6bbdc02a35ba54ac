import {ageInMonths, formatHands, horseAge} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, DarkPanel, Figure, Icon, Photo, Skeleton, Text} from '../base';
import {formatDate} from '../../i18n';
import {HorseIcon} from '../../assets/icons';
import {colors, radii, spacing} from '../../theme';
import {Sentence} from '../pedigree/Sentence';
import {breedingKey, entryName} from '../pedigree/wording';
import {horseDescription, statusWord} from './horseFacts';
import {HorseFollowers} from './HorseFollowers';
import {ShareHorseButton} from './ShareHorseButton';
import {useIsCramped} from './useIsCramped';

const LONG_NAME = 22;

/** The photo over the dark panel. Until `horse` loads, it shows what a post's `tag` knew. */
export const HorseHero = ({horse, tag, style}) => {
  const {t} = useTranslation();
  const {name, photo, registeredName} = horse ?? tag ?? {};
  const status = horse && statusWord(horse);

  return (
    <DarkPanel style={[styles.hero, style]}>
      {photo ? (
        <Photo
          photo={photo}
          size="card"
          meanwhile={['thumb', 'tile']}
          label={t('horses.page.photo', {name})}
          style={styles.frame}
        />
      ) : (
        <View style={styles.blank}>
          <Icon icon={HorseIcon} size={64} tone="muted" />
        </View>
      )}
      {status && <Badge tone="inverse" title={status} style={styles.status} />}
      <View style={styles.panel}>
        <View style={styles.heading}>
          <View style={styles.names}>
            {Boolean(registeredName) && registeredName !== name && (
              <Text variant="chip" tone="muted">
                {registeredName}
              </Text>
            )}
            {name ? <Name name={name} /> : <Skeleton width="50%" height={32} />}
          </View>
          {horse && <ShareHorseButton horse={horse} />}
        </View>
        {horse ? <Facts horse={horse} /> : <Skeleton width="70%" />}
        {horse && <HorseFollowers horse={horse} />}
      </View>
    </DarkPanel>
  );
};

// This page never shortens a name, so a long one is set smaller.
const Name = ({name}) => {
  const longVariant = useIsCramped() ? 'bodyStrong' : 'heading';
  return (
    <Text
      role="heading"
      variant={name.length > LONG_NAME ? longVariant : 'title'}>
      {name}
    </Text>
  );
};

const Facts = ({horse}) => {
  const {t} = useTranslation();
  const {sire, dam, heightCm, birthYear} = horse;

  return (
    <>
      <Text variant="label">{horseDescription(horse)}</Text>
      {(sire || dam) && (
        <Text variant="label" tone="muted" style={styles.breeding}>
          <Sentence
            i18nKey={breedingKey(sire, dam)}
            parts={{
              sire: <ParentLink parent={sire} />,
              dam: <ParentLink parent={dam} />,
            }}
          />
        </Text>
      )}
      {(heightCm || birthYear) && (
        <View style={styles.figures}>
          {heightCm && (
            <Figure
              label={t('horses.page.height')}
              value={formatHands(heightCm)}
              unit={t('horses.page.heightUnit', {cm: heightCm})}
              style={styles.figure}
            />
          )}
          {birthYear && <Age horse={horse} />}
        </View>
      )}
    </>
  );
};

const Age = ({horse}) => {
  const {t} = useTranslation();
  const {birthYear, birthDate, status} = horse;
  const months = ageInMonths(horse);
  const age = months ?? horseAge(birthYear);
  const unit = months === null ? 'years' : 'months';
  const figure =
    status === 'deceased' || age === 0
      ? {label: t('horses.page.born'), value: birthYear}
      : {
          label: t('horses.page.age', {
            year: birthDate ? formatDate(parseISO(birthDate)) : birthYear,
          }),
          value: age,
          unit: t(`horses.page.${unit}`, {count: age}),
        };
  return <Figure {...figure} style={styles.figure} />;
};

const ParentLink = ({parent}) => {
  const navigation = useNavigation();
  return parent.withheld ? (
    parent.name
  ) : (
    <Text
      role="link"
      variant="row"
      tone="brand"
      onPress={() => navigation.push('Pedigree', {pedigreeId: parent.id})}>
      {entryName(parent)}
    </Text>
  );
};

const styles = StyleSheet.create({
  hero: {
    marginHorizontal: -spacing.sm,
    padding: 0,
    overflow: 'hidden',
    borderRadius: radii.hero,
  },
  frame: {aspectRatio: 3 / 2},
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 132,
    backgroundColor: colors.darkTile,
  },
  status: {position: 'absolute', top: spacing.lg, right: spacing.lg},
  panel: {gap: 2, paddingVertical: spacing.lg, paddingHorizontal: spacing.xl},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  names: {flex: 1},
  breeding: {fontWeight: '400'},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    marginTop: 10,
  },
  figure: {flexGrow: 1, flexShrink: 1},
});
