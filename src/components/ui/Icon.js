// One import for each icon: the whole set would add megabytes.
import alert from 'lucide-react-native/icons/triangle-alert';
import back from 'lucide-react-native/icons/chevron-left';
import calendar from 'lucide-react-native/icons/calendar';
import catchUp from 'lucide-react-native/icons/fast-forward';
import chart from 'lucide-react-native/icons/chart-line';
import check from 'lucide-react-native/icons/check';
import checkIn from 'lucide-react-native/icons/smile';
import close from 'lucide-react-native/icons/x';
import done from 'lucide-react-native/icons/circle-check';
import down from 'lucide-react-native/icons/chevron-down';
import forward from 'lucide-react-native/icons/chevron-right';
import goal from 'lucide-react-native/icons/target';
import grip from 'lucide-react-native/icons/grip-vertical';
import home from 'lucide-react-native/icons/house';
import importing from 'lucide-react-native/icons/file-input';
import logo from 'lucide-react-native/icons/circle-check-big';
import mail from 'lucide-react-native/icons/mail';
import milestone from 'lucide-react-native/icons/flag';
import nextWeek from 'lucide-react-native/icons/calendar-arrow-up';
import nextStep from 'lucide-react-native/icons/corner-down-right';
import noDate from 'lucide-react-native/icons/calendar-off';
import note from 'lucide-react-native/icons/file-text';
import offline from 'lucide-react-native/icons/cloud-off';
import plus from 'lucide-react-native/icons/plus';
import repeat from 'lucide-react-native/icons/repeat';
import review from 'lucide-react-native/icons/calendar-check';
import search from 'lucide-react-native/icons/search';
import settings from 'lucide-react-native/icons/settings';
import skip from 'lucide-react-native/icons/skip-forward';
import star from 'lucide-react-native/icons/star';
import sync from 'lucide-react-native/icons/refresh-cw';
import tasks from 'lucide-react-native/icons/list-checks';
import today from 'lucide-react-native/icons/sun';
import tomorrow from 'lucide-react-native/icons/sunrise';
import trash from 'lucide-react-native/icons/trash';
import { useColors } from './theme';

const ICONS = {
  alert,
  back,
  calendar,
  catchUp,
  chart,
  check,
  checkIn,
  close,
  done,
  down,
  forward,
  goal,
  grip,
  home,
  import: importing,
  logo,
  mail,
  milestone,
  nextWeek,
  nextStep,
  noDate,
  note,
  offline,
  plus,
  repeat,
  review,
  search,
  settings,
  skip,
  star,
  sync,
  tasks,
  today,
  tomorrow,
  trash,
};

const UNSHRINKABLE = { flexShrink: 0 };

/** @typedef {keyof typeof ICONS} IconName */

/** @param {{ name: IconName, color?: import('./theme').Color, size?: number, isFilled?: boolean }} props */
export function Icon({ name, color = 'muted', size = 20, isFilled }) {
  const Drawing = ICONS[name];
  const tint = useColors()[color];
  return (
    <Drawing aria-hidden color={tint} size={size} fill={isFilled ? tint : 'none'} style={UNSHRINKABLE} />
  );
}
