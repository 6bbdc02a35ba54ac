/** A profile's counts, each undefined until it loads. Following is of `people` and `horses`. */
export function followCounts(user) {
  const {followerCount, followingCount, followedHorseCount} = user ?? {};
  return {
    followers: followerCount,
    following: followingCount + followedHorseCount || followingCount,
    people: followingCount,
    horses: followedHorseCount,
  };
}
