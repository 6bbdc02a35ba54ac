import Flag from 'lucide-react-native/icons/flag';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Text} from '../base';
import {useReport} from '../moderation/useReport';
import {translateMessage} from '../../i18n';
import {Bubble} from './Bubble';
import {PlanCard} from './PlanCard';
import {StallionCard} from './StallionCard';

export const Reply = ({message, horseId}) => {
  const {t} = useTranslation();
  const report = useReport();

  return (
    <>
      <View style={styles.row}>
        <Bubble message={message}>
          {message.disclaimer && (
            <Text variant="chip">{translateMessage(message.disclaimer)}</Text>
          )}
          {message.standIn && (
            <Text variant="caption" tone="muted">
              {t('advisers.chat.standIn')}
            </Text>
          )}
        </Bubble>
        <IconButton
          icon={Flag}
          variant="plain"
          tone="muted"
          label={t('advisers.chat.report')}
          onPress={() => report({aiMessageId: message.id})}
        />
      </View>
      {message.proposedEvents && <PlanCard reply={message} horseId={horseId} />}
      {message.stallions?.map((stallion, index) => (
        <StallionCard key={stallion.id} stallion={stallion} rank={index + 1} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
});
