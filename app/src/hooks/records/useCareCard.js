import {careCardSchema, mergeCareCards} from '@equestrian/rules';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {api} from '../../api';
import {careCardKeys, keepCareCard} from '../../cache/careCards';
import {readAllIfChanged} from '../../cache/readIfChanged';
import {useOwnHorses} from '../horses/useHorses';
import {useApiForm} from '../useApiForm';
import {useSaved} from '../useSaved';

const pathOf = horseId => `/horses/${horseId}/care-card`;

const byHorse = cards =>
  Object.fromEntries(cards.map(({horseId, ...card}) => [horseId, card]));

/** Loaded at the start, so that a card opens offline even if it never has before. */
export const keptCardsQuery = {
  queryKey: careCardKeys.kept,
  queryFn: context => readAllIfChanged(context, '/care-cards', byHorse),
  meta: {persist: true},
};

/** The card as the server has it now: a dose may have changed a minute ago. */
export const useLatestCareCard = horseId =>
  useQuery({
    queryKey: careCardKeys.one(horseId),
    async queryFn({client, signal}) {
      const card = await api.get(pathOf(horseId), {signal});
      keepCareCard(client, horseId, card);
      return card;
    },
    staleTime: 0,
    gcTime: 0,
  });

/** That, with the phone's copy until it comes. Having no copy does not show that there is no card. */
export function useCareCard(horseId) {
  const query = useLatestCareCard(horseId);
  const [cards] = useSaved(careCardKeys.kept);
  return {...query, data: query.data ?? cards?.[horseId]};
}

export function useCareCardForm(horseId, card, onSaved) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const basedOn = useRef(card);

  async function takeInOtherEdit() {
    const latest = await api.get(pathOf(horseId));
    const merged = mergeCareCards(basedOn.current, form.getValues(), latest);
    Object.entries(merged).forEach(([name, value]) =>
      form.setValue(name, value, {shouldDirty: true}),
    );
    basedOn.current = latest;
    keepCareCard(queryClient, horseId, latest);
  }

  async function send(values) {
    try {
      return await api.put(pathOf(horseId), {
        ...values,
        basedOn: basedOn.current,
      });
    } catch (error) {
      if (error.code !== 'care_card_changed') {
        throw error;
      }
      await takeInOtherEdit();
      throw new Error(t('records.card.merged'), {cause: error});
    }
  }

  const form = useApiForm({
    schema: careCardSchema,
    defaultValues: card,
    send,
    onSuccess(saved) {
      keepCareCard(queryClient, horseId, saved);
      onSaved();
    },
  });
  return form;
}

/** Your horses but this one, each with the `contacts` on its card. */
export function useOthersContacts(horseId) {
  const horses = useOwnHorses().data ?? [];
  const [cards] = useSaved(careCardKeys.kept);
  return horses
    .filter(({id}) => id !== horseId)
    .map(({id, name}) => ({name, contacts: cards?.[id]?.contacts ?? []}));
}
