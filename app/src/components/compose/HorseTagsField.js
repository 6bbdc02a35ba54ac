import {POST_LIMITS} from '@equestrian/rules';
import Search from 'lucide-react-native/icons/search';
import {memo, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, FieldFrame, QueryState} from '../base';
import {useOwnHorses} from '../../hooks/horses/useHorses';
import {HorseChip} from '../horses/HorseChip';
import {HorseFinderSheet} from '../horses/HorseFinderSheet';

const CHIPS_SHOWN = 8;

/** Your first horses and those tagged, as chips; the rest are a search away. */
export const HorseTagsField = memo(({control}) => {
  const {t} = useTranslation();
  const query = useOwnHorses();
  const {field, fieldState} = useController({control, name: 'horseIds'});
  const [searching, setSearching] = useState(false);
  const [overLimit, setOverLimit] = useState(false);

  const horses = query.data ?? [];
  const isTagged = horse => field.value.includes(horse.id);
  const taggedIds = horses.filter(isTagged).map(horse => horse.id);
  const aside =
    taggedIds.length > 0 &&
    t('compose.horses.tagged', {count: taggedIds.length});
  const error = overLimit
    ? t('compose.horses.limit', {limit: POST_LIMITS.horses})
    : fieldState.error;

  const toggle = horse => {
    const ids = isTagged(horse)
      ? taggedIds.filter(id => id !== horse.id)
      : [...taggedIds, horse.id];
    setOverLimit(ids.length > POST_LIMITS.horses);
    if (ids.length <= POST_LIMITS.horses) {
      field.onChange(ids);
    }
  };

  if (query.data?.length === 0) {
    return null;
  }
  return (
    <FieldFrame label={t('compose.horses.label')} aside={aside} error={error}>
      <QueryState compact query={query}>
        <ChipRow wrap>
          {horses
            .filter((horse, index) => index < CHIPS_SHOWN || isTagged(horse))
            .map(horse => (
              <HorseChip
                multiple
                key={horse.id}
                horse={horse}
                selected={isTagged(horse)}
                onPress={() => toggle(horse)}
              />
            ))}
          {horses.length > CHIPS_SHOWN && (
            <Chip
              tinted
              icon={Search}
              title={t('compose.horses.all', {count: horses.length})}
              onPress={() => setSearching(true)}
            />
          )}
        </ChipRow>
      </QueryState>
      <HorseFinderSheet
        multiple
        visible={searching}
        title={t('compose.horses.label')}
        overline={aside}
        horses={horses}
        chosenIds={taggedIds}
        error={error}
        onChoose={toggle}
        onClose={() => setSearching(false)}
      />
    </FieldFrame>
  );
});
