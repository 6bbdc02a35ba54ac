import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Chip, Sheet} from '../base';
import {formatTime} from '../../i18n';
import {dateAt, weekdayName} from '../../logic/advisers/wishes';
import {PlanWishes} from './PlanWishes';

/** In a chat under way: the answers so far on a chip, which opens them to change. */
export const PlanWishesSheet = ({wishes}) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const {fitness, weekdays, time} = wishes.values;
  const summary = [
    t(`advisers.wishes.${fitness ?? 'fitness'}`),
    ...(fitness === 'unwell'
      ? []
      : [
          weekdays.map(day => weekdayName(day)).join(' '),
          formatTime(dateAt(time)),
        ]),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <Chip
        icon={SlidersHorizontal}
        title={summary}
        label={t('advisers.wishes.change', {summary})}
        onPress={() => setOpen(true)}
        style={styles.chip}
      />
      <Sheet
        visible={open}
        onClose={close}
        title={t('advisers.wishes.title')}
        footer={<Button title={t('common.done')} onPress={close} />}>
        <PlanWishes wishes={wishes} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  chip: {alignSelf: 'flex-start', maxWidth: '100%'},
});
