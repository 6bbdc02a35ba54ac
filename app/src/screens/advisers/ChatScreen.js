import {useTranslation} from 'react-i18next';
import {QueryState, Screen, ScreenHeader} from '../../components/base';
import {ChatComposer} from '../../components/advisers/ChatComposer';
import {ChatStart} from '../../components/advisers/ChatStart';
import {Conversation} from '../../components/advisers/Conversation';
import {useChatHorse} from '../../hooks/advisers/useChatHorse';
import {usePlanWishes} from '../../hooks/advisers/usePlanWishes';
import {useQuestion} from '../../hooks/advisers/useQuestion';
import {useThread} from '../../hooks/advisers/useThread';
import {useListedThread} from '../../hooks/advisers/useThreads';

/** A chat gets its thread with its first question, so it opens without a signal. */
export const ChatScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {threadId, adviser, pedigreeId, draft} = route.params;
  const thread = useThread(threadId);
  const listed = useListedThread(threadId);
  const horse = useChatHorse(route.params);
  const horseId = threadId ? thread.data?.horseId : horse.id;
  const planWishes = usePlanWishes(horseId, thread.data?.messages);
  const wishes = adviser === 'coach' && horseId ? planWishes : undefined;
  const question = useQuestion({
    threadId,
    subject: {adviser, horseId: horse.id, pedigreeId},
    draft,
    wishes: wishes?.values,
    onThread: id => navigation.setParams({threadId: id}),
  });

  return (
    <Screen
      surface="white"
      footer={
        <ChatComposer
          adviser={adviser}
          question={question}
          messages={thread.data?.messages}
          wishes={threadId && wishes}
          ready={threadId ? Boolean(thread.data) : !horse.loading}
        />
      }>
      <ScreenHeader
        back
        title={t(`advisers.${adviser}.name`)}
        subtitle={(thread.data ?? listed)?.subject ?? horse.name}
      />
      {threadId ? (
        <QueryState inset query={thread}>
          {data => <Conversation thread={data} />}
        </QueryState>
      ) : (
        <ChatStart
          adviser={adviser}
          horse={horse}
          wishes={wishes}
          onIdea={question.setText}
        />
      )}
    </Screen>
  );
};
