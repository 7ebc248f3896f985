import {flattenLayers} from './layers';

// Holds the distinct sprites of several screens of garden.
const MAX_ENTRY_COUNT = 300;

const layersByKey = new Map();

/**
 * Returns the layers of `createDrawing()`, from a least-recently-used cache.
 * Scrolling the garden remounts sprites, which discards React's own memo.
 */
export function getCachedLayers(keyParts, createDrawing) {
  const key = keyParts.join(':');
  const layers = layersByKey.get(key) ?? flattenLayers(createDrawing());
  layersByKey.delete(key);
  layersByKey.set(key, layers);
  if (layersByKey.size > MAX_ENTRY_COUNT) {
    layersByKey.delete(layersByKey.keys().next().value);
  }
  return layers;
}
