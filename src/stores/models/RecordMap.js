import {types} from 'mobx-state-tree';

/**
 * Immutable records by `id`. A tree node per record would make loading 10,000
 * notes take seconds.
 */
export const RecordMap = types.map(types.frozen());
