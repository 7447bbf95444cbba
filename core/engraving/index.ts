export { layersOf } from './layers';
export { engraveLine } from './line';
export { MARK_LANE_HEIGHT } from './metrics';
export { layOutPage } from './page';
export type { EngravedLine, Page, PageLine, PageOptions, Shape } from './types';
