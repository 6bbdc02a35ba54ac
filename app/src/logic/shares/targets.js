const SCREENS = {postId: 'Post', horseId: 'Horse', userId: 'Profile'};

/** Which of `postId`, `horseId` and `userId` a share has. */
export const targetField = share =>
  Object.keys(SCREENS).find(field => share[field]);

/** The `[screen, params]` that a share leads to. */
export function targetScreen(share) {
  const field = targetField(share);
  return [SCREENS[field], {[field]: share[field]}];
}
