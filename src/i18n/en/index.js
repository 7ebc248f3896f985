import art from './art.json';
import backup from './backup.json';
import common from './common.json';
import decor from './decor.json';
import editor from './editor.json';
import garden from './garden.json';
import reminders from './reminders.json';
import sharing from './sharing.json';

export const EN_MESSAGES = {
  art,
  backup,
  common,
  decor,
  editor,
  garden,
  reminders,
  sharing,
};
