import { answer } from './answer';
import { auth } from './auth';
import { common } from './common';
import { dates } from './dates';
import { dressCode } from './dressCode';
import { event } from './event';
import { exports } from './exports';
import { guestList } from './guestList';
import { help } from './help';
import { home } from './home';
import { invitation } from './invitation';
import { join } from './join';
import { ledger } from './ledger';
import { menu } from './menu';
import { notices } from './notices';
import { noticeText } from './noticeText';
import { offline } from './offline';
import { panel } from './panel';
import { panelPayments } from './panelPayments';
import { payments } from './payments';
import { privacy } from './privacy';
import { profile } from './profile';
import { questions } from './questions';
import { refusals } from './refusals';
import { settings } from './settings';
import { share } from './share';
import { shell } from './shell';
import { templates } from './templates';
import { validation } from './validation';
import { venue } from './venue';
import { wizard } from './wizard';

export const es = {
  answer,
  auth,
  common,
  dates,
  dressCode,
  event,
  exports,
  guestList,
  help,
  home,
  invitation,
  join,
  ledger,
  menu,
  notices,
  noticeText,
  offline,
  panel,
  panelPayments,
  payments,
  privacy,
  profile,
  questions,
  refusals,
  settings,
  share,
  shell,
  templates,
  validation,
  venue,
  wizard,
};
