import {memo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollArea} from '../base';
import {spacing} from '../../theme';
import {Bubble} from './Bubble';
import {Reply} from './Reply';
import {Unanswered} from './Unanswered';

/** Each question above its reply. The latest is read from its top, however long. */
export const Conversation = memo(({thread: {messages, horseId}}) => {
  const scroller = useRef(null);
  const questions = messages.filter(({role}) => role === 'user');
  const replies = new Map(messages.map(reply => [reply.questionId, reply]));
  const shownId = useRef(null);

  // Once for each new question or reply, and not when a saved plan changes size.
  const showLatest = ({nativeEvent: {layout}}) => {
    const asked = questions.at(-1);
    const {id} = replies.get(asked.id) ?? asked;
    if (shownId.current !== id) {
      const animated = shownId.current !== null;
      shownId.current = id;
      requestAnimationFrame(() =>
        scroller.current?.scrollTo({y: layout.y, animated}),
      );
    }
  };

  return (
    <ScrollArea ref={scroller}>
      {questions.map(question => (
        <View
          key={question.id}
          onLayout={event => question === questions.at(-1) && showLatest(event)}
          style={styles.exchange}>
          <Bubble message={question} />
          {replies.has(question.id) ? (
            <Reply message={replies.get(question.id)} horseId={horseId} />
          ) : (
            <Unanswered key={question.askedAt} question={question} />
          )}
        </View>
      ))}
    </ScrollArea>
  );
});

const styles = StyleSheet.create({
  exchange: {gap: spacing.md, paddingTop: spacing.xs},
});
