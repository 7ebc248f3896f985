import {t} from '../../i18n';
import {NoteEditorScreen} from './NoteEditor';
import {StaplesScreen} from './Staples';
import {TrashScreen} from './Trash';

export const EDITOR_ROUTES = [
  {
    name: 'NoteEditor',
    component: NoteEditorScreen,
    getId: ({params}) => params.noteId,
    options: {title: ''},
  },
  {
    name: 'Staples',
    component: StaplesScreen,
    options: () => ({title: t('editor.staples.title')}),
  },
  {
    name: 'Trash',
    component: TrashScreen,
    options: () => ({title: t('editor.trash.title')}),
  },
];
