export const TOWER_SPECS = {
  heightMm: 469,
  widthMm: 215,
  depthMm: 447,
  color: 'black',
  sidePanel: 'glass',
  frontStyle: 'wood',
  fanCount: 2,
};
