// What notices are about, and how each topic is told.
import {
  alertTitles,
  severityOf,
  type AlertKind,
  type FleetEvent,
  type Localized,
  type Severity,
} from '@rigdeck/contract';
import { mapValues } from 'es-toolkit';
import { fleetEvents } from './fleet-events';

export type NoticeTopic = AlertKind | FleetEvent;

/** One machine or site in a notice. */
export interface NoticeSubject {
  name: string;
  message: Localized;
  agentId: string;
  machineId?: string;
}

export interface GroupedNotice {
  topic: NoticeTopic;
  count: number;
  /** The first few of them. */
  subjects: NoticeSubject[];
}

export const topics: Record<NoticeTopic, { severity: Severity; title: Localized }> = {
  ...mapValues(alertTitles, (title, type) => ({ title, severity: severityOf[type] })),
  ...fleetEvents,
};

export const allTopics = Object.keys(topics) as NoticeTopic[];

export const isMailed = (topic: NoticeTopic): boolean =>
  topics[topic].severity === 'critical' || topic === 'offline' || topic === 'scheduleMissed';
