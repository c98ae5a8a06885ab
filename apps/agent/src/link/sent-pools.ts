import type { ReportedPool } from '@rigdeck/contract';

/** `stored` is for a whole frame, and the server may still have passed over one report in it. */
const STORED_COPIES = 2;
/** After this many reports without them, the pools go again. With the copies, five minutes. */
const LEFT_OUT_AT_MOST = 18;

export interface PoolsRecord {
  text: string;
  timesStored: number;
  timesLeftOut: number;
}

/** Which pools the server has for each machine, as far as its `stored` frames show. */
export class SentPools {
  private readonly bySerial = new Map<string, PoolsRecord>();

  /** Undefined when this fresh report may leave them out. Otherwise, count it once it is stored. */
  toSend(serial: string, pools: ReportedPool[]): PoolsRecord | undefined {
    const text = JSON.stringify(pools);
    let record = this.bySerial.get(serial);
    if (record?.text !== text || record.timesLeftOut === LEFT_OUT_AT_MOST) {
      record = { text, timesStored: 0, timesLeftOut: 0 };
      this.bySerial.set(serial, record);
    }
    if (record.timesStored < STORED_COPIES) return record;
    record.timesLeftOut += 1;
    return undefined;
  }

  forget(serial: string): void {
    this.bySerial.delete(serial);
  }

  forgetAll(): void {
    this.bySerial.clear();
  }
}
