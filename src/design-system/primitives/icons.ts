import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClipboardPasteIcon from 'lucide-react-native/icons/clipboard-paste';
import CopyIcon from 'lucide-react-native/icons/copy';
import DownloadIcon from 'lucide-react-native/icons/download';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import EraserIcon from 'lucide-react-native/icons/eraser';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FilmIcon from 'lucide-react-native/icons/film';
import FlagIcon from 'lucide-react-native/icons/flag';
import FlipVertical2Icon from 'lucide-react-native/icons/flip-vertical-2';
import FootballIcon from 'lucide-react-native/icons/football';
import HardDriveIcon from 'lucide-react-native/icons/hard-drive';
import HistoryIcon from 'lucide-react-native/icons/history';
import ImageDownIcon from 'lucide-react-native/icons/image-down';
import InfoIcon from 'lucide-react-native/icons/info';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import MinusIcon from 'lucide-react-native/icons/minus';
import MoveIcon from 'lucide-react-native/icons/move';
import MoveUpRightIcon from 'lucide-react-native/icons/move-up-right';
import PauseIcon from 'lucide-react-native/icons/pause';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlayIcon from 'lucide-react-native/icons/play';
import PlusIcon from 'lucide-react-native/icons/plus';
import Redo2Icon from 'lucide-react-native/icons/redo-2';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import Rows3Icon from 'lucide-react-native/icons/rows-3';
import ScaleIcon from 'lucide-react-native/icons/scale';
import SearchIcon from 'lucide-react-native/icons/search';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShareIcon from 'lucide-react-native/icons/share';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import TimerIcon from 'lucide-react-native/icons/timer';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import TypeIcon from 'lucide-react-native/icons/type';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import UploadIcon from 'lucide-react-native/icons/upload';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersIcon from 'lucide-react-native/icons/users';
import XIcon from 'lucide-react-native/icons/x';

/** Semantic names, so that one meaning has one picture throughout the app. */
export const icons = {
  add: PlusIcon,
  addPlayer: UserPlusIcon,
  arrow: MoveUpRightIcon,
  back: ChevronLeftIcon,
  backUp: UploadIcon,
  ball: FootballIcon,
  calendar: CalendarIcon,
  close: XIcon,
  confirm: CheckIcon,
  delete: Trash2Icon,
  duplicate: CopyIcon,
  edit: PencilIcon,
  erase: EraserIcon,
  exportImage: ImageDownIcon,
  file: FileTextIcon,
  finish: FlagIcon,
  flip: FlipVertical2Icon,
  formation: LayoutGridIcon,
  forward: ChevronRightIcon,
  hide: EyeOffIcon,
  history: HistoryIcon,
  info: InfoIcon,
  licence: ScaleIcon,
  lines: Rows3Icon,
  loop: RepeatIcon,
  more: EllipsisIcon,
  move: MoveIcon,
  paste: ClipboardPasteIcon,
  pause: PauseIcon,
  play: PlayIcon,
  privacy: ShieldCheckIcon,
  redo: Redo2Icon,
  rename: TypeIcon,
  reset: RotateCcwIcon,
  restore: DownloadIcon,
  search: SearchIcon,
  season: TrophyIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  squad: UsersIcon,
  steps: FilmIcon,
  storage: HardDriveIcon,
  substitution: ArrowLeftRightIcon,
  subtract: MinusIcon,
  success: CircleCheckIcon,
  timer: TimerIcon,
  undo: Undo2Icon,
  warning: CircleAlertIcon,
};

export type IconName = keyof typeof icons;
