import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';
import {Button} from '../Button';
import {ListRow} from '../ListRow';
import {SheetFrame} from './SheetFrame';
import {showDialog} from './store';

async function showMenu({title, actions}) {
  const chosen = await showDialog(ActionMenu, {
    title,
    actions: actions.filter(Boolean),
  });
  chosen?.onPress?.();
  return chosen?.value;
}

/**
 * `showMenu({title, actions})`, each `{label, icon, destructive, onPress}` or
 * falsy. The chosen one runs once the menu has gone, so it may open another,
 * and the promise resolves to its `value`.
 */
export const useActionMenu = () => showMenu;

const ActionMenu = ({title, actions, answer, sheet}) => {
  const {t} = useTranslation();
  return (
    <SheetFrame
      {...sheet}
      title={title}
      label={title ?? t('common.more')}
      footer={
        !title && (
          <Button
            variant="quiet"
            title={t('common.cancel')}
            onPress={sheet.onClose}
          />
        )
      }>
      <View style={styles.rows}>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            subtitle={action.hint}
            icon={action.icon}
            tone={action.destructive ? 'danger' : 'main'}
            style={styles.row}
            divided={index > 0}
            chevron={false}
            onPress={() => answer(action)}
          />
        ))}
      </View>
    </SheetFrame>
  );
};

const styles = StyleSheet.create({
  rows: {marginLeft: -spacing.lg},
  row: {paddingRight: 0},
});
