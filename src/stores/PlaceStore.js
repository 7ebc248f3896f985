import {types} from 'mobx-state-tree';
import {RecordMap} from './models/RecordMap';

export const PLACE_COLLECTIONS = {
  places: record => typeof record.label === 'string',
};

export const PlaceStore = types
  .model('PlaceStore', {places: RecordMap})
  .views(self => ({
    canUsePlace(placeId) {
      return self.places.has(placeId);
    },
  }))
  .actions(self => ({
    start() {},
    /** Stores `{id, label, lat, lng, radiusM}`. */
    putPlace(place) {
      self.places.set(place.id, place);
    },
  }));
