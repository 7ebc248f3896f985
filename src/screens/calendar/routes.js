import {t} from '../../i18n';
import {PlaceEditorScreen} from './PlaceEditor';

export const CALENDAR_ROUTES = [
  {
    name: 'PlaceEditor',
    component: PlaceEditorScreen,
    options: ({route}) => ({
      title: t(
        route.params.placeId
          ? 'reminders.place.editTitle'
          : 'reminders.place.newTitle',
      ),
    }),
  },
];
