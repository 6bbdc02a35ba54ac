import {MAX_SHARERS} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Button, EmptyState, FloatingButton, Text} from '../base';
import {useLeaveHorse, useSharers} from '../../hooks/sharers/useSharers';
import {spacing} from '../../theme';
import {PeopleList} from '../profile/PeopleList';
import {PersonRow} from '../profile/PersonRow';
import {SharerRow} from './SharerRow';

/** Who shares a horse. Its owner invites and removes; a sharer can leave. */
export const SharerList = ({horse}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sharers = useSharers(horse.id);
  const leave = useLeaveHorse(horse, () => navigation.popToTop());
  const {canEdit: isOwner, owner} = horse;
  const count = sharers.items.length;
  const canInviteMore = isOwner && count > 0 && count < MAX_SHARERS;
  const invite = () => navigation.push('InviteSharer', {horseId: horse.id});

  const header = (
    <>
      <Text variant="small" tone="muted" style={styles.spaced}>
        {t(isOwner ? 'sharers.forOwner' : 'sharers.forSharer')}
      </Text>
      {isOwner && count >= MAX_SHARERS && (
        <Banner message={t('sharers.full', {count})} style={styles.spaced} />
      )}
      {!isOwner && (
        <PersonRow
          person={owner}
          subtitle={t('horses.page.owner', {handle: owner.handle})}
        />
      )}
    </>
  );

  return (
    <>
      <PeopleList
        query={sharers}
        renderItem={({item}) => (
          <SharerRow key={item.id} horse={horse} sharer={item} />
        )}
        header={(count > 0 || !isOwner) && header}
        floatingButton={canInviteMore}
        footer={
          !isOwner && (
            <Button
              variant="plain"
              tone="danger"
              title={t('sharers.leave.title')}
              loading={leave.isPending}
              onPress={leave.start}
              style={styles.leave}
            />
          )
        }
        empty={
          isOwner ? (
            <EmptyState
              icon={Users}
              title={t('sharers.empty', {horse: horse.name})}
              message={t('sharers.forOwner')}
              action={{title: t('sharers.invite.title'), onPress: invite}}
            />
          ) : null
        }
      />
      {canInviteMore && (
        <FloatingButton
          icon={UserPlus}
          title={t('sharers.invite.title')}
          onPress={invite}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  spaced: {marginBottom: spacing.sm},
  leave: {alignSelf: 'center', marginTop: spacing.lg},
});
