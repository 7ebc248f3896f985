import {StaplesSheet} from './staples_sheet';

export const EDITOR_SHEETS = {staples: StaplesSheet};
