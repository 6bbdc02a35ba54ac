import {useTranslation} from 'react-i18next';
import {isGone} from '../../api/errors';
import {classKeys, registrationKeys} from '../../cache/classes';
import {
  QueryState,
  Screen,
  ScreenHeader,
  ScrollArea,
  usePullToRefresh,
} from '../../components/base';
import {ClassAction} from '../../components/classes/ClassAction';
import {ClassMenu} from '../../components/classes/ClassMenu';
import {ClassSummary} from '../../components/classes/ClassSummary';
import {Registrants} from '../../components/classes/Registrants';
import {hasAction} from '../../components/classes/standing';
import {useSession} from '../../contexts/SessionContext';
import {useReadPlace} from '../../hooks/activity/useUnread';
import {useClass} from '../../hooks/classes/useClasses';

export const ClassScreen = ({route}) => {
  const {t} = useTranslation();
  const {classId} = route.params;
  const query = useClass(classId);
  useReadPlace(
    'class',
    classId,
    classKeys.one(classId),
    registrationKeys.ofClass(classId),
  );
  const refreshControl = usePullToRefresh(query.refetch);
  const lesson = isGone(query.error) ? undefined : query.data;
  const isOwn = useSession().user.id === lesson?.trainerId;
  const summary = lesson && <ClassSummary lesson={lesson} isOwn={isOwn} />;

  return (
    <Screen
      footer={
        lesson &&
        hasAction(lesson) && <ClassAction lesson={lesson} isOwn={isOwn} />
      }>
      <ScreenHeader
        back
        title={t('classes.detail.title')}
        actions={isOwn && <ClassMenu lesson={lesson} />}
      />
      {isOwn ? (
        <Registrants
          lesson={lesson}
          header={summary}
          onRefresh={query.refetch}
        />
      ) : (
        <ScrollArea refreshControl={refreshControl}>
          <QueryState query={query}>{summary}</QueryState>
        </ScrollArea>
      )}
    </Screen>
  );
};
