import {NoteEditorScreen} from './NoteEditor';

export const EDITOR_ROUTES = [
  {
    name: 'NoteEditor',
    component: NoteEditorScreen,
    getId: ({params}) => params.noteId,
    options: {title: ''},
  },
];
