import {CrownsSheet} from './crowns_sheet';
import {MoveCreatureSheet} from './move_creature_sheet';
import {PhotoFrameSheet} from './photo_frame_sheet';

export const DECOR_SHEETS = {
  Crowns: CrownsSheet,
  MoveCreature: MoveCreatureSheet,
  PhotoFrame: PhotoFrameSheet,
};
