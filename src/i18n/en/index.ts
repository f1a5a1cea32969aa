import { alerts } from './alerts';
import { boil } from './boil';
import { common, errors, home, input, tabs } from './common';
import { log, photo, progress } from './progress';
import { recipes } from './recipes';
import { recipe } from './recipe';
import { backup, privacy, settings } from './settings';
import { shopping } from './shopping';
import { storage } from './storage';
import { timers } from './timers';

export const en = {
  alerts,
  boil,
  common,
  errors,
  home,
  input,
  log,
  photo,
  backup,
  privacy,
  progress,
  recipe,
  recipes,
  settings,
  shopping,
  storage,
  tabs,
  timers,
} as const;
