// Generated from art/ by `npm run generate:sprites`. Do not edit.

export type SpriteName =
  | 'flame'
  | 'flameOff'
  | 'logo'
  | 'sceneDistrict'
  | 'sceneError'
  | 'sceneFarewell'
  | 'sceneKey'
  | 'sceneLocation'
  | 'sceneOffline'
  | 'sceneRecords'
  | 'sceneSearch'
  | 'sceneStats'
  | 'sceneSynced'
  | 'sceneWelcome';

/** `width` and `height` are in points. */
export const spriteImages: Record<SpriteName, {source: number; width: number; height: number}> = {
  flame: {source: require('./images/flame.png'), width: 24, height: 24},
  flameOff: {source: require('./images/flameOff.png'), width: 24, height: 24},
  logo: {source: require('./images/logo.png'), width: 144, height: 144},
  sceneDistrict: {source: require('./images/sceneDistrict.png'), width: 192, height: 120},
  sceneError: {source: require('./images/sceneError.png'), width: 192, height: 120},
  sceneFarewell: {source: require('./images/sceneFarewell.png'), width: 192, height: 120},
  sceneKey: {source: require('./images/sceneKey.png'), width: 192, height: 120},
  sceneLocation: {source: require('./images/sceneLocation.png'), width: 192, height: 120},
  sceneOffline: {source: require('./images/sceneOffline.png'), width: 192, height: 120},
  sceneRecords: {source: require('./images/sceneRecords.png'), width: 192, height: 120},
  sceneSearch: {source: require('./images/sceneSearch.png'), width: 192, height: 120},
  sceneStats: {source: require('./images/sceneStats.png'), width: 192, height: 120},
  sceneSynced: {source: require('./images/sceneSynced.png'), width: 192, height: 120},
  sceneWelcome: {source: require('./images/sceneWelcome.png'), width: 288, height: 120},
};
