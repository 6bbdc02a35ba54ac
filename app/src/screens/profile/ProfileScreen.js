import {useNavigationState} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {isGone} from '../../api/errors';
import {PagedList, QueryState, Screen} from '../../components/base';
import {NoPosts} from '../../components/profile/NoPosts';
import {
  GRID_COLUMNS,
  PostGridSkeleton,
  PostTile,
  TILE_MARGIN,
} from '../../components/profile/PostTile';
import {ProfileBar} from '../../components/profile/ProfileBar';
import {ProfileHeader} from '../../components/profile/ProfileHeader';
import {useSession} from '../../contexts/SessionContext';
import {useProfile} from '../../hooks/profile/useProfile';
import {spacing} from '../../theme';

const NAME_GONE_AT = 56;

const renderPost = ({item}) => <PostTile post={item} />;

export const ProfileScreen = ({route}) => {
  const viewerId = useSession().user.id;
  const userId = route.params?.userId ?? viewerId;
  const isOwn = userId === viewerId;
  const isTabRoot = useNavigationState(
    ({routes}) => routes[0].key === route.key,
  );
  const profile = useProfile(userId);
  const [pastName, setPastName] = useState(false);
  const [minHeight, setMinHeight] = useState(0);
  const scrolledTo = useRef(0);

  const onScroll = ({nativeEvent: {contentOffset, layoutMeasurement}}) => {
    scrolledTo.current = contentOffset.y + layoutMeasurement.height;
    setPastName(contentOffset.y > NAME_GONE_AT);
  };

  // A shorter grid would pull the page down, and the chips from under the thumb.
  const filterInPlace = horseId => {
    setMinHeight(scrolledTo.current);
    profile.filterBy(horseId);
  };

  const {data: user, error, isPaused} = profile.user;
  if (isGone(error) || (!user && (error || isPaused))) {
    return (
      <Screen>
        <ProfileBar back={!isTabRoot} />
        <QueryState inset query={{...profile.user, refetch: profile.refresh}} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ProfileBar
        user={user}
        isOwn={isOwn}
        back={!isTabRoot}
        showsName={pastName}
      />
      <PagedList
        compact
        query={profile.posts}
        numColumns={GRID_COLUMNS}
        gap={0}
        renderItem={renderPost}
        header={
          <ProfileHeader
            userId={userId}
            isOwn={isOwn}
            profile={profile}
            onFilter={filterInPlace}
          />
        }
        skeleton={<PostGridSkeleton />}
        empty={
          <NoPosts user={user} horse={profile.filterHorse} isOwn={isOwn} />
        }
        onScroll={onScroll}
        contentContainerStyle={{
          minHeight,
          paddingHorizontal: spacing.gutter - TILE_MARGIN,
        }}
      />
    </Screen>
  );
};
