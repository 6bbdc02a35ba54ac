import {CARE_TOPICS, diallable} from '@equestrian/rules';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {Icon, ListRow, Overline, Text, useToast} from '../base';
import {colors, radii, spacing} from '../../theme';
import {joinFacts} from '../horses/horseFacts';

/** Warnings come first, and a contact dials on a tap. */
export const CareCard = ({card}) => {
  const {t} = useTranslation();
  return (
    <>
      {CARE_TOPICS.map(topic => {
        const isAlarm = topic === 'warnings' && Boolean(card.warnings);
        return (
          <View key={topic} style={[styles.topic, isAlarm && styles.alarm]}>
            <Overline tone={isAlarm ? 'danger' : 'muted'}>
              {t(`records.card.${topic}`)}
            </Overline>
            <Text
              selectable
              variant={isAlarm ? 'bodyStrong' : 'body'}
              tone={card[topic] ? 'main' : 'muted'}>
              {card[topic] || t('records.card.none')}
            </Text>
          </View>
        );
      })}
      {card.contacts.length > 0 && (
        <View>
          <Overline>{t('records.contacts.title')}</Overline>
          <View style={styles.contacts}>
            {card.contacts.map((contact, index) => (
              <ContactRow key={index} contact={contact} divided={index > 0} />
            ))}
          </View>
        </View>
      )}
    </>
  );
};

const ContactRow = ({contact: {role, name, phone}, divided}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const call = () =>
    Linking.openURL(`tel:${diallable(phone)}`).catch(() =>
      toast.error(t('records.contacts.cannotCall', {phone})),
    );

  return (
    <ListRow
      divided={divided}
      title={name}
      subtitle={joinFacts([role, phone])}
      label={t('records.contacts.call', {
        contact: [name, role, phone].filter(Boolean).join(', '),
      })}
      chevron={false}
      trailing={<Icon icon={Phone} tone="brand" />}
      onPress={call}
    />
  );
};

const styles = StyleSheet.create({
  topic: {gap: spacing.xs},
  alarm: {
    padding: spacing.md,
    borderRadius: radii.photo,
    backgroundColor: colors.dangerTint,
  },
  contacts: {marginLeft: -spacing.lg},
});
