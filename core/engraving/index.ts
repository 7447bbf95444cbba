export { layersOf } from './layers';
export { engraveLine } from './line';
export { MARK_LANE_HEIGHT } from './metrics';
export { layOutPage } from './page';
export type { EngravedLine, EngravedMeasure, Page, PageLine, PageOptions, Shape } from './types';
