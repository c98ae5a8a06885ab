import { serverApi } from '@rigdeck/contract';
import { sendRequest } from '../http';

/** The web build ships ready-made, so it takes the setting from the server, whose CSP follows it. */
export async function findDsn(): Promise<string | undefined> {
  const info = await sendRequest(serverApi.info).catch(() => undefined);
  return info?.crashReportDsn;
}
