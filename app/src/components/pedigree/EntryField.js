import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {fieldStyles, Icon, Text, Touchable, useActionMenu} from '../base';
import {useEntry} from '../../hooks/pedigree/usePedigree';
import {spacing} from '../../theme';
import {ChoiceField} from '../horses/ChoiceField';
import {EntrySummary} from './EntrySummary';
import {entryName} from './wording';

/**
 * A form's field that holds the id of a pedigree entry; `known` names it until
 * it loads. `renderSheet({entry, onChoose, onClosed})` gives the sheet that
 * chooses one, or that edits `entry`. `onChange` is told the choice, or null.
 */
export const EntryField = ({
  known,
  placeholder,
  renderSheet,
  onChange,
  ...props
}) => {
  const {t} = useTranslation();
  const showMenu = useActionMenu();
  const id = useWatch({control: props.control, name: props.name});
  const [chosen, setChosen] = useState(null);
  const [sheet, setSheet] = useState(null);
  const entry = [useEntry(id), chosen, known].find(one => one && one.id === id);

  const choose = (field, choice) => {
    onChange?.(choice);
    setChosen(choice);
    field.onChange(choice?.id ?? null);
  };

  const open = field => {
    Keyboard.dismiss();
    if (!id) {
      setSheet({});
      return;
    }
    showMenu({
      title: entry?.name,
      actions: [
        entry?.editable && {
          label: t('pedigree.field.edit'),
          icon: Pencil,
          onPress: () => setSheet({entry}),
        },
        {
          label: t('pedigree.field.change'),
          icon: Search,
          onPress: () => setSheet({}),
        },
        {
          label: t('common.remove'),
          icon: X,
          destructive: true,
          onPress: () => choose(field, null),
        },
      ],
    });
  };

  const shown = id ? (entryName(entry) ?? t('common.loading')) : placeholder;

  return (
    <ChoiceField {...props}>
      {(field, error) => (
        <>
          <Touchable
            label={`${props.label}: ${shown}`}
            onPress={() => open(field)}
            style={[fieldStyles.box, styles.box, error && fieldStyles.invalid]}>
            {!id && <Icon icon={Search} size={18} tone="muted" />}
            {entry ? (
              <EntrySummary entry={entry} style={styles.value} />
            ) : (
              <Text variant="input" tone="muted" style={styles.value}>
                {shown}
              </Text>
            )}
          </Touchable>
          {sheet &&
            renderSheet({
              ...sheet,
              onChoose: choice => choose(field, choice),
              onClosed: () => setSheet(null),
            })}
        </>
      )}
    </ChoiceField>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  value: {flex: 1},
});
