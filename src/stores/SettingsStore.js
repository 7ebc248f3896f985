import {types} from 'mobx-state-tree';
import {RecordMap} from './models/RecordMap';

export const SETTINGS_COLLECTIONS = {settings: record => 'value' in record};

export const SettingsStore = types
  .model('SettingsStore', {settings: RecordMap})
  .views(self => ({
    getValue(name) {
      return self.settings.get(name)?.value ?? null;
    },
  }))
  .actions(self => ({
    setValue(name, value) {
      if (self.getValue(name) !== value) {
        self.settings.set(name, {id: name, value});
      }
    },
  }));
