import {FakeBilling} from '../../dev/decor/FakeBilling';
import {FakePhotos} from './FakePhotos';

export function createDecorServices() {
  return {billing: new FakeBilling(), photos: new FakePhotos()};
}
