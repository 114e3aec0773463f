import { storeLastSync } from '@expiry/database/src/sync';

import { createApi } from './api';
import type { Context } from './context';
import { isSessionRefused } from './failures';
import { Lane, type Outcome } from './lane';
import { downloadPhotos, uploadPhotos } from './photos';
import { mergeInbox, pullPages } from './pull';
import { finishRequeue, pushQueue } from './push';
import type { Progress, StatusBoard } from './status';

const AFTER_WRITE_MS = 1000;
const INTERVAL_MS = 15 * 60_000;
const PROGRESS_EVERY_MS = 400;

export interface EngineOptions extends Pick<Context, 'database' | 'photoFiles' | 'now'> {
  serverUrl: string;
  token: string;
  board: StatusBoard;
  onSessionRefused(): void;
}

/** Syncs for one session until it is halted. Records never wait for photos. */
export class Engine {
  private readonly halting = new AbortController();
  private readonly records = this.createLane(context => this.syncRecords(context));
  private readonly uploads = this.createLane(uploadPhotos);
  private readonly downloads = this.createLane(downloadPhotos);
  private readonly lanes = [this.records, this.uploads, this.downloads];
  private readonly progress = new Map<Lane, Progress>();
  private readonly unsubscribe: () => void;
  private isForeground = false;
  /** Looking for missing photos reads every item, so a round that brought no news skips it. */
  private shouldCheckPhotos = true;
  private afterWrite?: ReturnType<typeof setTimeout>;
  private interval?: ReturnType<typeof setInterval>;

  constructor(private readonly options: EngineOptions) {
    this.unsubscribe = options.database.subscribe(origin => {
      if (origin === 'user') this.noteWrite();
    });
  }

  setForeground(active: boolean): void {
    if (active === this.isForeground) return;
    this.isForeground = active;
    this.lanes.forEach(lane => lane.allowTimers(active));
    clearInterval(this.interval);
    if (active) {
      this.interval = setInterval(() => this.catchUp(), INTERVAL_MS);
      this.catchUp();
    } else if (this.afterWrite !== undefined) {
      // The usual last act is to log a use and put the phone away.
      this.sendWrites();
    }
  }

  /** Sends everything that can be sent, and pulls, without waiting for downloads. */
  async flush(): Promise<void> {
    await this.records.run();
    if (!this.records.failed) await this.uploads.run();
  }

  async syncNow(): Promise<void> {
    await this.flush();
    if (!this.records.failed) await this.downloads.run();
  }

  /** Once this resolves, nothing of this session touches the database or the files again. */
  async halt(): Promise<void> {
    this.halting.abort();
    this.unsubscribe();
    this.setForeground(false);
    await Promise.all(this.lanes.map(lane => lane.idle()));
  }

  private get isHalted() {
    return this.halting.signal.aborted;
  }

  private catchUp() {
    this.shouldCheckPhotos = true;
    this.records.runUnlessServerBusy();
  }

  private noteWrite() {
    if (this.isHalted) return;
    void this.countPending();
    if (this.isForeground) this.afterWrite ??= setTimeout(() => this.sendWrites(), AFTER_WRITE_MS);
  }

  private sendWrites() {
    clearTimeout(this.afterWrite);
    this.afterWrite = undefined;
    this.records.runUnlessBackingOff();
  }

  private async countPending() {
    // The count is only shown, and a database that cannot be read fails the round as well.
    if (!this.isHalted) await this.options.board.countPending().catch(() => undefined);
  }

  private async syncRecords(context: Context): Promise<Outcome> {
    const { database, now, board } = this.options;
    const merge = async () => {
      if (await mergeInbox(context)) this.shouldCheckPhotos = true;
    };
    // What an earlier owner pulled must be merged before it can be queued for this one.
    await merge();
    try {
      await finishRequeue(context);
      await pushQueue(context);
      await pullPages(context);
    } finally {
      // What arrived before a failure is shown too.
      if (!this.isHalted) await merge();
    }
    const lastSyncAt = new Date(now()).toISOString();
    await storeLastSync(database, lastSyncAt);
    if (!this.isHalted) board.update({ lastSyncAt });

    this.uploads.runUnlessBackingOff();
    if (this.shouldCheckPhotos) this.downloads.runUnlessServerBusy();
    this.shouldCheckPhotos = false;
    return 'done';
  }

  private createLane(work: (context: Context) => Promise<Outcome>): Lane {
    const lane: Lane = new Lane({
      now: () => this.options.now(),
      onChange: () => this.report(),
      work: async () => {
        if (this.isHalted) return 'done';
        try {
          return await work(this.createContext(lane));
        } catch (error) {
          if (isSessionRefused(error)) this.options.onSessionRefused();
          throw error;
        } finally {
          this.progress.delete(lane);
          await this.countPending();
        }
      },
    });
    return lane;
  }

  private createContext(lane: Lane): Context {
    const { database, photoFiles, now, serverUrl, token } = this.options;
    let reportedAt = now();
    return {
      database,
      photoFiles,
      now,
      api: createApi(serverUrl, token, this.halting.signal),
      advance: progress => {
        if (this.isHalted) throw new Error('Sync was halted');
        if (now() - reportedAt < PROGRESS_EVERY_MS) return;
        reportedAt = now();
        this.progress.set(lane, progress);
        this.report();
      },
    };
  }

  private report() {
    if (this.isHalted) return;
    this.options.board.update({
      running: this.lanes.some(lane => lane.running),
      failed: this.lanes.some(lane => lane.failed),
      progress: this.lanes.map(lane => this.progress.get(lane)).find(Boolean) ?? null,
    });
  }
}
