import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import UserCheck from 'lucide-react-native/icons/user-check';
import Vote from 'lucide-react-native/icons/vote';

/** By template: each type of garden, and the attendance preset of a vote. */
export const SURVEY_ICONS = {
  datepick: CalendarDays,
  attendance: UserCheck,
  vote: Vote,
  list: ListChecks,
  note: MessageSquareText,
};
