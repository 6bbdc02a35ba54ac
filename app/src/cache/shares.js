export const shareKeys = {
  own: ['shares', 'own'],
  target: shareKey => ['shareTargets', shareKey],
};
