import {FamilyListSheet} from './family_list_sheet';
import {InviteSheet} from './invite_sheet';
import {PasteLinkSheet} from './paste_link_sheet';
import {ResponseSheet} from './response_sheet';
import {ShareCardSheet} from './share_card_sheet';
import {SharedNoteSheet} from './shared_note_sheet';

export const SHARING_SHEETS = {
  familyList: FamilyListSheet,
  invite: InviteSheet,
  pasteLink: PasteLinkSheet,
  response: ResponseSheet,
  shareCard: ShareCardSheet,
  sharedNote: SharedNoteSheet,
};
