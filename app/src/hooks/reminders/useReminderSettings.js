import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useConfirm, useToast} from '../../components/base';
import {useSession} from '../../contexts/SessionContext';
import {
  readPermission,
  requestPermission,
} from '../../logic/reminders/notifications';

const KINDS_OFF = 'reminders/off';
const OFFERED = 'reminders/offered';
const KINDS_OFF_KEY = ['reminders', 'off'];

const permissionQuery = {
  queryKey: ['reminders', 'permission'],
  queryFn: readPermission,
  networkMode: 'always',
  // The phone's settings can change it whenever the app is not in front.
  staleTime: 0,
};

async function askPhone(queryClient) {
  await requestPermission();
  await queryClient.refetchQueries({queryKey: permissionQuery.queryKey});
}

/** The kinds that are `off` for this account on this phone, once they are read. */
export function useReminderKinds() {
  const {storage} = useSession();
  const queryClient = useQueryClient();
  const toast = useToast();
  const {data: off} = useQuery({
    queryKey: KINDS_OFF_KEY,
    queryFn: async () => (await storage.kept.get(KINDS_OFF)) ?? [],
    networkMode: 'always',
    staleTime: Infinity,
  });

  function switchKind(kind, isOn) {
    const kinds = queryClient.setQueryData(KINDS_OFF_KEY, before =>
      before.filter(each => each !== kind).concat(isOn ? [] : kind),
    );
    storage.kept.set(KINDS_OFF, kinds).catch(toast.error);
  }
  return {off, switchKind};
}

export function useReminderPermission() {
  const queryClient = useQueryClient();
  const {data: permission, dataUpdatedAt} = useQuery(permissionQuery);
  const request = () => askPhone(queryClient);
  return {permission, checkedAt: dataUpdatedAt, request};
}

/** Call the result after saving something to be reminded of. It gives the reason and asks, once. */
export function useOfferReminders() {
  const {t} = useTranslation();
  const {storage} = useSession();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const toast = useToast();

  async function offer() {
    const {status} = await readPermission();
    if (status !== 'unasked' || (await storage.kept.get(OFFERED))) {
      return;
    }
    await storage.kept.set(OFFERED, true);
    const isWanted = await confirm({
      title: t('reminders.offer.title'),
      message: t('reminders.offer.reason'),
      confirmLabel: t('reminders.offer.confirm'),
      cancelLabel: t('reminders.offer.decline'),
    });
    if (isWanted) {
      await askPhone(queryClient);
    }
  }
  return () => {
    offer().catch(toast.error);
  };
}
