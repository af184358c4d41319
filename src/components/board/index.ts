export { BoardView, type BoardViewHandle } from './BoardView';
export type { PieceAccessibility } from './layers/PieceLayer';
export { PlaybackControls } from './playback/PlaybackControls';
export { usePlayback, type Playback } from './playback/usePlayback';
export { LINE_TYPE_LABELS, LineSample } from './LineSample';
