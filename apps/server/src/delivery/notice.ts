import type { Localized, NoticeData, Severity } from '@rigdeck/contract';

export interface NoticeWords {
  title: string;
  body: string;
}

/** Something to tell an owner. It is kept in every language, since each device has its own. */
export interface Notice {
  severity: Severity;
  words: Localized<NoticeWords>;
  data: NoticeData;
}

export interface DatedNotice extends Notice {
  id: string;
  createdAt: string;
}
