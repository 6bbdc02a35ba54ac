import {useTranslation} from 'react-i18next';
import {FormScreen, ModalHeader, QueryState} from '../../components/base';
import {ComposeForm} from '../../components/compose/ComposeForm';
import {useDraftSlot} from '../../hooks/compose/useDraftSlot';

function titleKey({postId, queuedId, groupId}) {
  if (postId || queuedId) {
    return 'compose.title.edit';
  }
  return groupId ? 'compose.title.news' : 'compose.title.new';
}

/**
 * Writes a post, or with `groupId` a group's news; `horseId` starts it tagged.
 * Edits a published post with `postId`, or a refused one with `queuedId`.
 */
export const ComposeScreen = ({route: {params = {}}}) => {
  const {t} = useTranslation();
  const slot = useDraftSlot(params);
  const title = t(titleKey(params));

  if (slot.data) {
    return <ComposeForm title={title} slot={slot.data} params={params} />;
  }
  return (
    <FormScreen header={<ModalHeader title={title} />}>
      {(params.postId || slot.isError) && <QueryState query={slot} />}
    </FormScreen>
  );
};
