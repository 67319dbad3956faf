import { accounts } from './accounts';
import { birthdays } from './birthdays';
import { checklists } from './checklists';
import { common } from './common';
import { connections } from './connections';
import { events } from './events';
import { groups } from './groups';
import { home } from './home';
import { imports } from './imports';
import { moments } from './moments';
import { names } from './names';
import { parents } from './parents';
import { photos } from './photos';
import { reports } from './reports';
import { students } from './students';
import { sync } from './sync';
import { texting } from './texting';
import { trends } from './trends';

export const en = {
  accounts,
  birthdays,
  checklists,
  common,
  connections,
  events,
  groups,
  home,
  imports,
  moments,
  names,
  parents,
  photos,
  reports,
  students,
  sync,
  texting,
  trends,
} as const;
