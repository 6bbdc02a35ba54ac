export const noticesOf = async (account, kind) =>
  (await account.all('/activity')).filter(
    notice => !kind || notice.kind === kind,
  );

export const unreadOf = async account =>
  (await account.get('/activity/unread')).count;

export async function readAll(account) {
  const [newest] = (await account.get('/activity')).items;
  await account.post('/activity/read', {upTo: newest?.id ?? '1'});
}
