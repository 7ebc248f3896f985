import {t} from '../../i18n';
import {CreateSharedGardenScreen} from './CreateSharedGarden';
import {JoinGardenScreen} from './JoinGarden';
import {ReviewSharedNotesScreen} from './ReviewSharedNotes';
import {ShareCardScreen} from './ShareCard';
import {SharedGardenScreen} from './SharedGarden';

export const SHARING_ROUTES = [
  {
    name: 'CreateSharedGarden',
    component: CreateSharedGardenScreen,
    options: () => ({title: t('sharing.create.title')}),
  },
  {
    name: 'ReviewSharedNotes',
    component: ReviewSharedNotesScreen,
    options: () => ({title: t('sharing.review.title')}),
  },
  {
    name: 'JoinGarden',
    component: JoinGardenScreen,
    getId: ({params}) => params.gardenId,
    options: () => ({title: t('sharing.garden.title')}),
  },
  {
    name: 'SharedGarden',
    component: SharedGardenScreen,
    getId: ({params}) => params.gardenId,
    options: () => ({title: t('sharing.garden.title')}),
  },
  {
    name: 'ShareCard',
    component: ShareCardScreen,
    getId: ({params}) => params.cardId,
    options: () => ({title: t('sharing.card.title')}),
  },
];
