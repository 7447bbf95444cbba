import { Platform } from 'react-native';

/** A style for what moves in every frame. Without it a browser paints the view afresh each time. */
export const OWN_LAYER: object = Platform.select({ web: { willChange: 'transform' }, default: {} });
