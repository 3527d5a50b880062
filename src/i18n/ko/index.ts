import { boardStrings } from './board';
import { commonStrings } from './common';
import { errorsStrings } from './errors';
import { gameStrings } from './game';
import { lacrosseStrings } from './lacrosse';
import { lineupStrings } from './lineup';
import { rotationStrings } from './rotation';
import { scheduleStrings } from './schedule';
import { settingsStrings } from './settings';
import { statsStrings } from './stats';
import { teamStrings } from './team';
import { transferStrings } from './transfer';

export const ko = {
  ...boardStrings,
  ...commonStrings,
  ...errorsStrings,
  ...gameStrings,
  ...lacrosseStrings,
  ...lineupStrings,
  ...rotationStrings,
  ...scheduleStrings,
  ...settingsStrings,
  ...statsStrings,
  ...teamStrings,
  ...transferStrings,
};
