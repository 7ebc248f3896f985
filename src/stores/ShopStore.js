import {types} from 'mobx-state-tree';

export const SHOP_COLLECTIONS = {};

export const ShopStore = types.model('ShopStore').actions(() => ({start() {}}));
