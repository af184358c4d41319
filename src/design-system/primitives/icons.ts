import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import CopyIcon from 'lucide-react-native/icons/copy';
import CrosshairIcon from 'lucide-react-native/icons/crosshair';
import DownloadIcon from 'lucide-react-native/icons/download';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import EraserIcon from 'lucide-react-native/icons/eraser';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FilmIcon from 'lucide-react-native/icons/film';
import FlagIcon from 'lucide-react-native/icons/flag';
import FlipVertical2Icon from 'lucide-react-native/icons/flip-vertical-2';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import GoalIcon from 'lucide-react-native/icons/goal';
import HardDriveIcon from 'lucide-react-native/icons/hard-drive';
import HistoryIcon from 'lucide-react-native/icons/history';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageDownIcon from 'lucide-react-native/icons/image-down';
import InfoIcon from 'lucide-react-native/icons/info';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import MinusIcon from 'lucide-react-native/icons/minus';
import MoveIcon from 'lucide-react-native/icons/move';
import MoveUpRightIcon from 'lucide-react-native/icons/move-up-right';
import PauseIcon from 'lucide-react-native/icons/pause';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlayIcon from 'lucide-react-native/icons/play';
import PlusIcon from 'lucide-react-native/icons/plus';
import RectangleVerticalIcon from 'lucide-react-native/icons/rectangle-vertical';
import Redo2Icon from 'lucide-react-native/icons/redo-2';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import Rows3Icon from 'lucide-react-native/icons/rows-3';
import ScaleIcon from 'lucide-react-native/icons/scale';
import SearchIcon from 'lucide-react-native/icons/search';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShareIcon from 'lucide-react-native/icons/share';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SquareIcon from 'lucide-react-native/icons/square';
import SquareDashedIcon from 'lucide-react-native/icons/square-dashed';
import StickyNoteIcon from 'lucide-react-native/icons/sticky-note';
import TimerIcon from 'lucide-react-native/icons/timer';
import TrafficConeIcon from 'lucide-react-native/icons/traffic-cone';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import TypeIcon from 'lucide-react-native/icons/type';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import UploadIcon from 'lucide-react-native/icons/upload';
import UserMinusIcon from 'lucide-react-native/icons/user-minus';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersIcon from 'lucide-react-native/icons/users';
import VolleyballIcon from 'lucide-react-native/icons/volleyball';
import XIcon from 'lucide-react-native/icons/x';

/** Semantic names, so that one meaning has one picture throughout the app. */
export const icons = {
  add: PlusIcon,
  addPlayer: UserPlusIcon,
  arrow: MoveUpRightIcon,
  back: ChevronLeftIcon,
  backUp: UploadIcon,
  ball: VolleyballIcon,
  calendar: CalendarIcon,
  card: RectangleVerticalIcon,
  checklist: ListChecksIcon,
  close: XIcon,
  cone: TrafficConeIcon,
  confirm: CheckIcon,
  delete: Trash2Icon,
  duplicate: CopyIcon,
  edit: PencilIcon,
  erase: EraserIcon,
  expand: ChevronDownIcon,
  exportImage: ImageDownIcon,
  file: FileTextIcon,
  finish: FlagIcon,
  flip: FlipVertical2Icon,
  formation: LayoutGridIcon,
  forward: ChevronRightIcon,
  goal: GoalIcon,
  hide: EyeOffIcon,
  history: HistoryIcon,
  image: ImageIcon,
  info: InfoIcon,
  licence: ScaleIcon,
  lines: Rows3Icon,
  loop: RepeatIcon,
  more: EllipsisIcon,
  move: MoveIcon,
  note: StickyNoteIcon,
  paste: ClipboardPasteIcon,
  pause: PauseIcon,
  play: PlayIcon,
  privacy: ShieldCheckIcon,
  redo: Redo2Icon,
  removePlayer: UserMinusIcon,
  rename: TypeIcon,
  reset: RotateCcwIcon,
  restore: DownloadIcon,
  search: SearchIcon,
  season: TrophyIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  speed: GaugeIcon,
  squad: UsersIcon,
  steps: FilmIcon,
  stop: SquareIcon,
  storage: HardDriveIcon,
  substitution: ArrowLeftRightIcon,
  subtract: MinusIcon,
  success: CircleCheckIcon,
  target: CrosshairIcon,
  timer: TimerIcon,
  undo: Undo2Icon,
  warning: CircleAlertIcon,
  zone: SquareDashedIcon,
};

export type IconName = keyof typeof icons;
