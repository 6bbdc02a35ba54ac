import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isGone} from '../../api/errors';
import {postKeys} from '../../cache/posts';
import {
  OfflineBanner,
  QueryState,
  Screen,
  ScreenHeader,
  Text,
  TextTabs,
} from '../../components/base';
import {GroupActions} from '../../components/groups/GroupActions';
import {GroupMembers} from '../../components/groups/GroupMembers';
import {GroupNews} from '../../components/groups/GroupNews';
import {groupLine} from '../../components/groups/groupLine';
import {useReadPlace} from '../../hooks/activity/useUnread';
import {useGroup} from '../../hooks/groups/useGroups';
import {spacing} from '../../theme';

const TABS = {news: GroupNews, members: GroupMembers};

export const GroupScreen = ({route}) => {
  const {groupId} = route.params;
  const query = useGroup(groupId);
  useReadPlace('group', groupId, postKeys.group(groupId));
  const [tab, setTab] = useState('news');
  const Tab = TABS[tab];
  const isShown = query.data && !isGone(query.error);

  return (
    <Screen>
      <ScreenHeader
        back
        actions={isShown && <GroupActions group={query.data} />}
      />
      <QueryState inset query={query}>
        {group => (
          <Tab
            group={group}
            header={<Heading group={group} tab={tab} onTab={setTab} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
};

const Heading = ({group, tab, onTab}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.heading}>
      <OfflineBanner />
      <View>
        <Text role="heading" variant="heading">
          {group.name}
        </Text>
        <Text variant="label" tone="muted">
          {groupLine(group)}
        </Text>
      </View>
      {Boolean(group.description) && (
        <Text tone="long">{group.description}</Text>
      )}
      <TextTabs
        options={Object.keys(TABS).map(value => ({
          value,
          label: t(`groups.tabs.${value}`),
        }))}
        value={tab}
        onChange={onTab}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {gap: spacing.sm, paddingBottom: spacing.md},
});
