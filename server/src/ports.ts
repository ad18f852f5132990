/** What the server needs from outside. Entry points hand these in: `adapters/` in production, stand-ins elsewhere. */

import type { PushService, ShownPush } from '@erp/domain/notifications/push';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
}

export interface Push extends ShownPush {
  service: PushService;
  /** The device's token. */
  to: string;
  urgent: boolean;
}

export interface PushSender {
  /** Those that it can send through. */
  services: readonly PushService[];
  /** The public key that browsers subscribe with. */
  webKey?: string;
  /** Throws for any other failure, and is then tried again. */
  send(push: Push): Promise<'sent' | 'invalidToken'>;
}

/** A face in numbers, which only the matcher that made it can read. */
export type FaceTemplate = Float32Array;

export interface FaceMatcher {
  /** Of the largest and most central face. Undefined when the photo shows none. */
  describe(photo: Uint8Array): Promise<FaceTemplate | undefined>;
  /** From 0 to 1. `colleagues` are other people's enrolments, which show what faces there have in common. */
  score(face: FaceTemplate, enrolled: FaceTemplate[], colleagues: FaceTemplate[][]): number;
  colleaguesWanted: number;
}

export interface Clock {
  now(): Date;
}

/** Keeps bytes under names such as `a/b/c`. They arrive encrypted. */
export interface FileStore {
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array>;
  /** Succeeds when there is nothing to remove. */
  remove(name: string): Promise<void>;
}

/** A string is always text, so a code keeps its zeros and a name that starts with `=` is no formula. */
export type Cell = string | number | { decimal: string } | { date: string; time?: string } | null | undefined;

export interface Sheet {
  name: string;
  headings: string[];
  rows: Cell[][];
}

/** As the file holds it: text is never taken for a number. An empty cell is an empty string. */
export type ReadCell = string | number | { date: string } | { percent: number };

export type SheetProblem =
  { problem: 'unreadable' | 'notUtf8' | 'tooManyRows' | 'tooLarge' } | { problem: 'openQuote'; row: number };

export type SheetReading = { sheets: { name: string; rows: ReadCell[][] }[] } | SheetProblem;

/** An .xlsx file in the making. It keeps no rows, only their packed bytes. */
export interface Workbook {
  addSheet(sheet: Sheet): Promise<void>;
  /** To the latest sheet. */
  addRows(rows: Cell[][]): Promise<void>;
  /** The file, in pieces. */
  finish(): Promise<Uint8Array[]>;
}

export interface Spreadsheets {
  read(bytes: Uint8Array, format: 'csv' | 'excel', maxRows: number): Promise<SheetReading>;
  create(): Promise<Workbook>;
}

export interface Ports {
  spreadsheets: Spreadsheets;
  clock: Clock;
  mail: MailSender;
  files: FileStore;
  push: PushSender;
  faces: FaceMatcher;
}
