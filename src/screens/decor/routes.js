import {getItemName} from '../../components/decor/placement_text';
import {CrownWearerScreen} from './CrownWearer';

export const DECOR_ROUTES = [
  {
    name: 'CrownWearer',
    component: CrownWearerScreen,
    options: ({route}) => ({title: getItemName(route.params.crownId)}),
  },
];
