import {registerSheet} from 'react-native-actions-sheet';
import {DECOR_SHEETS} from './decor';
import {EDITOR_SHEETS} from './editor';
import {REMINDER_SHEETS} from './reminders';
import {SHARING_SHEETS} from './sharing';

const SHEETS = {
  ...DECOR_SHEETS,
  ...EDITOR_SHEETS,
  ...REMINDER_SHEETS,
  ...SHARING_SHEETS,
};

Object.entries(SHEETS).forEach(([id, Sheet]) => registerSheet(id, Sheet));
