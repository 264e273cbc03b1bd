import { assistant } from './assistant';
import { catalog } from './catalog';
import { common } from './common';
import { dataTransfer } from './dataTransfer';
import { exposure } from './exposure';
import { gallery } from './gallery';
import { gear } from './gear';
import { home } from './home';
import { journal } from './journal';
import { locations } from './locations';
import { onboarding } from './onboarding';
import { photo } from './photo';
import { pro } from './pro';
import { reminders } from './reminders';
import { scene } from './scene';
import { settings } from './settings';
import { sheets } from './sheets';
import { statistics } from './statistics';
import { sync } from './sync';
import { weather } from './weather';

export const en = {
  assistant,
  catalog,
  common,
  dataTransfer,
  exposure,
  gallery,
  gear,
  home,
  journal,
  locations,
  onboarding,
  photo,
  pro,
  reminders,
  scene,
  settings,
  sheets,
  statistics,
  sync,
  weather,
};
