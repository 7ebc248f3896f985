import {DateSheet} from './date_sheet';
import {PlaceSheet} from './place_sheet';
import {TimeSheet} from './time_sheet';

export const REMINDER_SHEETS = {
  'note-date': DateSheet,
  'note-place': PlaceSheet,
  'note-time': TimeSheet,
};
