import { RemedyError } from '@rigdeck/cli-kit';
import { MinerError } from '../drivers/driver';
import { recognise } from '../drivers/recognise';
import { describeMiner } from '../fleet/describe';
import { marksOf } from '../fleet/identity';
import { entriesOf, type EntryDetails } from '../fleet/address-list';
import { readProblemOf } from '../fleet/polled-address';
import { troubleWording } from '../page/wording';

/** Prints one miner's report as JSON. It only reads. */
export async function probe(host: string, details: EntryDetails): Promise<void> {
  const [entry] = entriesOf(host, details);
  if (!entry || entry.inRange) {
    throw new RemedyError(
      'probe reads one miner. Give it an address or a name, not a range.',
      'O probe lê uma única máquina. Informe um endereço ou um nome, não uma faixa.',
    );
  }
  try {
    const miner = await recognise(entry.address);
    const figures = await miner.read();
    const identity = await miner.identify();
    const { serial, mac } = marksOf(identity);
    const report = { serial: serial ?? mac, ts: new Date().toISOString(), ...figures };
    const description = { ...describeMiner(miner, identity), model: identity.model, mac };
    console.log(JSON.stringify({ ...report, ...description }, null, 2));
  } catch (error) {
    if (!(error instanceof MinerError)) throw error;
    const wording = troubleWording[readProblemOf(error)];
    throw new RemedyError(`${host}: ${wording.en}`, `${host}: ${wording['pt-BR']}`);
  }
}
