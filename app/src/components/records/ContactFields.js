import {CARE_CARD_LIMITS, diallable} from '@equestrian/rules';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  FieldFrame,
  FormField,
  IconButton,
  Text,
  useActionMenu,
  useToast,
} from '../base';
import {namesText} from '../../hooks/calendar/names';
import {useOthersContacts} from '../../hooks/records/useCareCard';
import {spacing} from '../../theme';

const limit = CARE_CARD_LIMITS.contacts;

const isSameContact = (one, other) =>
  one.name === other.name && diallable(one.phone) === diallable(other.phone);

const namesOf = contacts => namesText(contacts.map(({name}) => name));

export const ContactFields = ({control, horseId}) => {
  const {t} = useTranslation();
  const showMenu = useActionMenu();
  const toast = useToast();
  const {fields, append, remove} = useFieldArray({control, name: 'contacts'});
  const typed = useWatch({control, name: 'contacts'});
  const room = limit - fields.length;
  const sources = useOthersContacts(horseId)
    .map(({name, contacts}) => ({
      name,
      contacts: contacts.filter(
        contact => !typed.some(each => isSameContact(each, contact)),
      ),
    }))
    .filter(({contacts}) => contacts.length > 0);

  const copy = contacts => {
    append(contacts.slice(0, room), {shouldFocus: false});
    if (contacts.length > room) {
      const names = namesOf(contacts.slice(room));
      toast.show(t('records.contacts.leftOut', {limit, names}));
    }
  };
  const chooseSource = () =>
    showMenu({
      title: t('records.contacts.copyTitle'),
      actions: sources.map(({name, contacts}) => ({
        label: name,
        hint: namesOf(contacts),
        onPress: () => copy(contacts),
      })),
    });

  return (
    <FieldFrame
      label={t('records.contacts.title')}
      error={room < 0 ? t('records.contacts.tooMany', {limit}) : undefined}
      aside={t('records.counted', {count: fields.length, limit})}>
      {fields.map(({id}, index) => (
        <Contact
          key={id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {room > 0 && (
        <Button
          variant="quiet"
          icon={Plus}
          title={t('records.contacts.add')}
          onPress={() => append({role: '', name: '', phone: ''})}
        />
      )}
      {room > 0 && sources.length > 0 && (
        <Button
          variant="quiet"
          icon={Copy}
          title={t('records.contacts.copy')}
          onPress={chooseSource}
        />
      )}
    </FieldFrame>
  );
};

const Contact = ({control, index, onRemove}) => {
  const {t} = useTranslation();
  const number = index + 1;
  const field = name => ({
    control,
    name: `contacts.${index}.${name}`,
    label: t(`records.contacts.${name}`),
  });

  return (
    <Card style={styles.contact}>
      <View style={styles.heading}>
        <Text role="heading" variant="row">
          {t('records.contacts.numbered', {number})}
        </Text>
        <IconButton
          icon={Trash}
          label={t('records.contacts.remove', {number})}
          onPress={onRemove}
        />
      </View>
      <FormField
        {...field('role')}
        placeholder={t('records.contacts.roleExample')}
      />
      <FormField
        {...field('name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField {...field('phone')} inputMode="tel" />
    </Card>
  );
};

const styles = StyleSheet.create({
  contact: {gap: spacing.md, paddingTop: spacing.sm},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
