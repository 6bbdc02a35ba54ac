import {isPastHorse} from '@equestrian/rules';
import Search from 'lucide-react-native/icons/search';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../base';
import {HorseChip} from '../horses/HorseChip';
import {HorseFinderSheet} from '../horses/HorseFinderSheet';
import {HORSES_IN_VIEW} from './HorseStrip';

/** Chips that narrow the grid to one horse. Those beyond the first few are found in a sheet. */
export const PostFilter = ({horses, selected, onSelect}) => {
  const {t} = useTranslation();
  const row = useRef(null);
  const [finding, setFinding] = useState(false);
  const [foundId, setFoundId] = useState(null);

  // The horse found in the sheet comes first, where its chip is in sight.
  const place = horse =>
    horse.id === foundId ? -1 : Number(isPastHorse(horse));
  const chips = [...horses]
    .sort((a, b) => place(a) - place(b))
    .slice(0, HORSES_IN_VIEW);

  const choose = ({id}) => {
    setFinding(false);
    setFoundId(id);
    onSelect(id);
    row.current.scrollTo({x: 0, animated: false});
  };

  return (
    <>
      <ChipRow
        ref={row}
        role="radiogroup"
        aria-label={t('profile.posts.filter')}>
        <Chip
          title={t('profile.posts.all')}
          selected={!selected}
          onPress={() => onSelect(undefined)}
        />
        {horses.length > chips.length && (
          <Chip
            icon={Search}
            title={t('profile.posts.find')}
            label={t('profile.posts.findLabel')}
            onPress={() => setFinding(true)}
          />
        )}
        {chips.map(horse => (
          <HorseChip
            key={horse.id}
            horse={horse}
            selected={horse === selected}
            onPress={() => onSelect(horse === selected ? undefined : horse.id)}
          />
        ))}
      </ChipRow>
      <HorseFinderSheet
        visible={finding}
        title={t('profile.posts.findTitle')}
        horses={horses}
        onChoose={choose}
        onClose={() => setFinding(false)}
      />
    </>
  );
};
