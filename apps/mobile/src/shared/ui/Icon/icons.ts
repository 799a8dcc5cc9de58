import arrowLeft from 'pixelarticons/svg/arrow-left.svg';
import brush from 'pixelarticons/svg/brush.svg';
import check from 'pixelarticons/svg/check.svg';
import chevronRight from 'pixelarticons/svg/chevron-right.svg';
import chevronUp from 'pixelarticons/svg/chevron-up.svg';
import close from 'pixelarticons/svg/close.svg';
import copy from 'pixelarticons/svg/copy.svg';
import download from 'pixelarticons/svg/download.svg';
import eraser from 'pixelarticons/svg/eraser.svg';
import grid from 'pixelarticons/svg/grid-3x3.svg';
import images from 'pixelarticons/svg/images.svg';
import logout from 'pixelarticons/svg/logout.svg';
import pause from 'pixelarticons/svg/pause.svg';
import pipette from 'pixelarticons/svg/pipette.svg';
import play from 'pixelarticons/svg/play.svg';
import plus from 'pixelarticons/svg/plus.svg';
import redo from 'pixelarticons/svg/redo.svg';
import settingsCog from 'pixelarticons/svg/settings-cog.svg';
import trash from 'pixelarticons/svg/trash.svg';
import undo from 'pixelarticons/svg/undo.svg';
import upload from 'pixelarticons/svg/upload.svg';
import warningDiamond from 'pixelarticons/svg/warning-diamond.svg';
import google from './google.svg';

export const ICONS = {
  google,
  arrowLeft,
  brush,
  check,
  chevronRight,
  chevronUp,
  close,
  copy,
  download,
  eraser,
  grid,
  images,
  logout,
  pause,
  pipette,
  play,
  plus,
  redo,
  settingsCog,
  trash,
  undo,
  upload,
  warningDiamond,
};
